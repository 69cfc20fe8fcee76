import { useRouter } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { IconTile } from "~/components/ui/IconTile";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useFormatters } from "~/hooks/useFormatters";
import type { Finding } from "~/lib/health/findings";
import { describeFinding, FINDING_APPEARANCES, getNextStep } from "./describe-finding";

const ROW_CLASS_NAME = "flex-row items-center gap-3 py-3 pl-4 pr-3";

interface FindingRowProps {
  serverId: string;
  finding: Finding;
  hasSystemd: boolean;
}

export function FindingRow({ serverId, finding, hasSystemd }: FindingRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const formatters = useFormatters();
  const { name: stepName, route } = getNextStep(finding, serverId, hasSystemd);

  const content = (
    <>
      <IconTile {...FINDING_APPEARANCES[finding.kind]} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyMedium" className="text-[14px] leading-[19px]">
          {describeFinding(finding, t, formatters)}
        </Text>
        <Text variant="secondary" color={route ? "primary" : undefined}>
          {t(`health.steps.${stepName}`)}
        </Text>
      </View>
    </>
  );

  if (!route) {
    return (
      <View accessible className={ROW_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <Touchable className={ROW_CLASS_NAME} onPress={() => router.push(route)}>
      {content}
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}
