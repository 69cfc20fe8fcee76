import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StatusDot } from "~/components/ui/StatusDot";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { getUnitRoute } from "~/lib/health/routes";
import { formatUnitName, type Unit } from "~/lib/systemd/unit";
import { getUnitColor } from "./unit-state-colors";

interface UnitRowProps {
  serverId: string;
  unit: Unit;
  isStale: boolean;
}

export function UnitRow({ serverId, unit: { name, description, state }, isStale }: UnitRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const color = getUnitColor(state, isStale);

  return (
    <Touchable
      className="min-h-[58px] flex-row items-center gap-2.5 py-2.5 pl-3.5 pr-4"
      onPress={() => router.push(getUnitRoute(serverId, name))}
    >
      <StatusDot color={color} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {formatUnitName(name)}
        </Text>
        {description ? (
          <Text variant="caption" numberOfLines={1}>
            {description}
          </Text>
        ) : null}
      </View>
      <Text
        variant="caption"
        color={color === "success" ? undefined : color}
        className="font-sans-medium"
      >
        {t(`systemd.states.${state}`)}
      </Text>
    </Touchable>
  );
}
