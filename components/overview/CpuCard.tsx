import Cpu from "lucide-react-native/icons/cpu";
import { useTranslation } from "react-i18next";
import type { ChartHistory } from "~/components/metrics/TimeChart";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import { MISSING_VALUE } from "~/lib/i18n/create-formatters";
import type { MetricSample } from "~/lib/metrics/metric-sample";
import { CoreBars } from "./CoreBars";
import { PercentChartCard } from "./PercentChartCard";

export function CpuCard({ history }: { history: ChartHistory }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const formatShare = (percent: number | null) =>
    percent === null ? MISSING_VALUE : formatPercent(percent, 1);

  function getSubtitle({ corePcts, load1, load5, load15 }: MetricSample): string {
    const loadAverages = t("overview.loadAverages", {
      load1: formatNumber(load1, 2),
      load5: formatNumber(load5, 2),
      load15: formatNumber(load15, 2),
    });
    return `${t("overview.cores", { count: corePcts.length })} · ${loadAverages}`;
  }

  return (
    <PercentChartCard
      icon={Cpu}
      color="primary"
      title={t("metrics.cpu")}
      history={history}
      getPercent={(sample) => sample.cpuPct}
      getSubtitle={getSubtitle}
      renderFooter={({ corePcts, iowaitPct, stealPct }) => (
        <>
          <CoreBars corePcts={corePcts} isStale={history.isStale} />
          <Text variant="caption">
            {t("overview.cpuWaits", {
              iowait: formatShare(iowaitPct),
              steal: formatShare(stealPct),
            })}
          </Text>
        </>
      )}
    />
  );
}
