import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { PercentValue } from "~/components/metrics/PercentValue";
import { type ChartHistory, TimeChart } from "~/components/metrics/TimeChart";
import { getUsageColor } from "~/components/metrics/usage-color";
import { useFormatters } from "~/hooks/useFormatters";
import type { MetricSample } from "~/lib/metrics/metric-sample";
import { MetricCard, type MetricCardProps } from "./MetricCard";

interface PercentChartCardProps extends Pick<MetricCardProps, "icon" | "color" | "title"> {
  history: ChartHistory;
  getPercent(sample: MetricSample): number | null;
  getSubtitle(sample: MetricSample): string;
  renderFooter(sample: MetricSample): ReactNode;
}

/** A card with a 0-100% chart. While the user drags on the chart, it shows the sample at that time. */
export function PercentChartCard({
  history,
  getPercent,
  getSubtitle,
  renderFooter,
  ...cardProps
}: PercentChartCardProps) {
  const { formatPercent } = useFormatters();
  const [selectedSample, setSelectedSample] = useState<MetricSample>();
  const sample = selectedSample ?? history.latestSample;
  const percent = getPercent(sample);
  const valueColor = history.isStale ? "muted-foreground" : getUsageColor(percent, "foreground");

  return (
    <MetricCard
      {...cardProps}
      subtitle={getSubtitle(sample)}
      trailing={
        <View className="min-w-[60px] items-end">
          <PercentValue size="large" percent={percent} color={valueColor} />
        </View>
      }
    >
      <TimeChart
        history={history}
        series={[{ color: cardProps.color, getValue: getPercent }]}
        maxValue={100}
        formatAxisValue={formatPercent}
        selectedSample={selectedSample}
        onSelectSample={setSelectedSample}
      />
      {renderFooter(sample)}
    </MetricCard>
  );
}
