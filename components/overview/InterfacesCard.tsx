import Network from "lucide-react-native/icons/network";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RateValue } from "~/components/metrics/RateValue";
import { Text } from "~/components/ui/Text";
import type { InterfaceRate } from "~/lib/metrics/parse-network";
import { MetricCard } from "./MetricCard";

export function InterfacesCard({
  interfaces,
  isStale,
}: {
  interfaces: InterfaceRate[];
  isStale: boolean;
}) {
  const { t } = useTranslation();
  if (interfaces.length === 0) return null;

  const uncountedInterfaces = interfaces.filter(({ isCounted }) => !isCounted);

  function renderRow({ name, rxBps, txBps }: InterfaceRate) {
    return (
      <View key={name} className="flex-row items-center gap-2">
        <Text variant="mono" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        <RateValue direction="rx" bytesPerSecond={rxBps} isStale={isStale} className="w-[82px]" />
        <RateValue direction="tx" bytesPerSecond={txBps} isStale={isStale} className="w-[76px]" />
      </View>
    );
  }

  return (
    <MetricCard icon={Network} color="rx" title={t("overview.interfaces")}>
      {interfaces.filter(({ isCounted }) => isCounted).map(renderRow)}
      {uncountedInterfaces.length > 0 && (
        <View className="border-t border-border pt-2.5">
          <Text variant="caption">{t("overview.uncountedInterfaces")}</Text>
        </View>
      )}
      {uncountedInterfaces.map(renderRow)}
    </MetricCard>
  );
}
