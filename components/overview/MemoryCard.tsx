import MemoryStick from "lucide-react-native/icons/memory-stick";
import { useTranslation } from "react-i18next";
import type { ChartHistory } from "~/components/metrics/TimeChart";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import { BYTES_PER_MEGABYTE } from "~/lib/byte-units";
import { calculateMemoryPct, type MetricSample } from "~/lib/metrics/metric-sample";
import { calculatePercent } from "~/lib/metrics/usage-level";
import { PercentChartCard } from "./PercentChartCard";

export function MemoryCard({ history }: { history: ChartHistory }) {
  const { t } = useTranslation();
  const { formatByteRatio } = useFormatters();
  const formatUsage = (usedMB: number, totalMB: number) =>
    formatByteRatio(usedMB * BYTES_PER_MEGABYTE, totalMB * BYTES_PER_MEGABYTE);

  function renderSwap({ swapUsedMB, swapTotalMB }: MetricSample) {
    if (swapTotalMB === 0) return <Text variant="caption">{t("overview.noSwap")}</Text>;

    return (
      <>
        <ProgressBar
          percent={calculatePercent(swapUsedMB, swapTotalMB)}
          color={history.isStale ? "inactive" : "memory"}
        />
        <Text variant="caption">
          {t("overview.swap", { usage: formatUsage(swapUsedMB, swapTotalMB) })}
        </Text>
      </>
    );
  }

  return (
    <PercentChartCard
      icon={MemoryStick}
      color="memory"
      title={t("metrics.memory")}
      history={history}
      getPercent={calculateMemoryPct}
      getSubtitle={({ memUsedMB, memTotalMB }) => formatUsage(memUsedMB, memTotalMB)}
      renderFooter={renderSwap}
    />
  );
}
