import { View } from "react-native";
import { getUsageColor } from "~/components/metrics/usage-color";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import { BYTES_PER_GIGABYTE } from "~/lib/byte-units";
import type { Disk } from "~/lib/metrics/parse-disks";

export function DiskRow({ disk, isStale }: { disk: Disk; isStale: boolean }) {
  const { formatByteRatio, formatPercent } = useFormatters();
  const { mount, usedGB, totalGB, usedPct } = disk;

  return (
    <View className="gap-1.5 py-0.5">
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
  );
}
