import { View } from "react-native";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import type { ContainerStats } from "~/lib/docker/parse-stats";
import { MISSING_VALUE } from "~/lib/i18n/create-formatters";

/** The CPU and memory column of a row. It has its width before the values arrive. */
export function ContainerUsage({ stats }: { stats: ContainerStats | undefined }) {
  const { formatPercent, formatByteRatio } = useFormatters();
  const { cpuPct = null, memUsage = null } = stats ?? {};

  return (
    <View className="min-w-[96px] max-w-[50%] items-end">
      <Text variant="monoStrong" color={cpuPct === null ? "muted-foreground" : undefined}>
        {cpuPct === null ? MISSING_VALUE : formatPercent(cpuPct, 1)}
      </Text>
      <Text variant="monoCaption" className="text-right text-[11px]">
        {memUsage ? formatByteRatio(...memUsage) : MISSING_VALUE}
      </Text>
    </View>
  );
}
