import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getUsageColor } from "~/components/metrics/usage-color";
import { Icon } from "~/components/ui/Icon";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useFormatters } from "~/hooks/useFormatters";
import { BYTES_PER_GIGABYTE } from "~/lib/byte-units";
import type { Disk } from "~/lib/metrics/parse-disks";

interface DiskRowProps {
  disk: Disk;
  isStale: boolean;
  onPress(): void;
}

export function DiskRow({ disk, isStale, onPress }: DiskRowProps) {
  const { t } = useTranslation();
  const { formatByteRatio, formatPercent } = useFormatters();
  const { mount, usedGB, totalGB, usedPct } = disk;

  return (
    <Touchable
      accessibilityHint={t("health.steps.diskUsage")}
      className="-my-1 min-h-11 flex-row items-center gap-2"
      onPress={onPress}
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="mono" className="shrink">
            {mount}
          </Text>
          <Text variant="monoCaption">
            {formatByteRatio(usedGB * BYTES_PER_GIGABYTE, totalGB * BYTES_PER_GIGABYTE)}
            {" · "}
            <Text
              variant="monoCaption"
              color={isStale ? undefined : getUsageColor(usedPct, "foreground")}
              className="font-mono-semibold"
            >
              {formatPercent(usedPct)}
            </Text>
          </Text>
        </View>
        <ProgressBar
          percent={usedPct}
          color={isStale ? "inactive" : getUsageColor(usedPct, "disk")}
        />
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}
