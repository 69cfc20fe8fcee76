import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getUsageColor } from "~/components/metrics/usage-color";
import { DetailRow } from "~/components/ui/DetailRow";
import { ListCard } from "~/components/ui/ListCard";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Section } from "~/components/ui/Section";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import type { ContainerStats } from "~/lib/docker/parse-stats";
import { MISSING_VALUE } from "~/lib/i18n/create-formatters";
import type { ColorName } from "~/lib/theme";

interface UsageMeterProps {
  label: string;
  value: string;
  percent: number;
  color: ColorName;
}

function UsageMeter({ label, value, percent, color }: UsageMeterProps) {
  return (
    <View className="grow basis-[120px] justify-between gap-1.5">
      <View>
        <Text variant="label">{label}</Text>
        <Text variant="monoStrong">{value}</Text>
      </View>
      <ProgressBar percent={Math.min(100, percent)} color={color} />
    </View>
  );
}

export function UsageSection({ stats }: { stats: ContainerStats | undefined }) {
  const { t } = useTranslation();
  const { formatByteRatio, formatBytes, formatPercent } = useFormatters();
  const { cpuPct = null, memUsage, networkIo, blockIo } = stats ?? {};
  const memoryPct = memUsage ? (100 * memUsage[0]) / memUsage[1] : 0;

  return (
    <Section title={t("docker.detail.usage")}>
      <ListCard>
        <View className="flex-row flex-wrap gap-4 p-4">
          <UsageMeter
            label={t("metrics.cpu")}
            value={cpuPct === null ? MISSING_VALUE : formatPercent(cpuPct, 1)}
            percent={cpuPct ?? 0}
            color="primary"
          />
          <UsageMeter
            label={t("metrics.memory")}
            value={memUsage ? formatByteRatio(...memUsage) : MISSING_VALUE}
            percent={memoryPct}
            color={getUsageColor(memoryPct, "memory")}
          />
        </View>
        <DetailRow
          label={t("docker.detail.networkIo")}
          value={networkIo?.map(formatBytes).join(" / ") ?? MISSING_VALUE}
        />
        <DetailRow
          label={t("docker.detail.blockIo")}
          value={blockIo?.map(formatBytes).join(" / ") ?? MISSING_VALUE}
        />
      </ListCard>
    </Section>
  );
}
