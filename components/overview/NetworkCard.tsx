import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RateValue } from "~/components/metrics/RateValue";
import { type ChartHistory, TimeChart } from "~/components/metrics/TimeChart";
import { useFormatters } from "~/hooks/useFormatters";
import { BYTES_PER_KILOBYTE } from "~/lib/byte-units";
import { selectByteUnit } from "~/lib/i18n/create-formatters";
import { roundUpAxisMaximum } from "~/lib/metrics/chart-geometry";
import type { MetricSample } from "~/lib/metrics/metric-sample";
import { MetricCard } from "./MetricCard";

export function NetworkCard({ history }: { history: ChartHistory }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [selectedSample, setSelectedSample] = useState<MetricSample>();
  const { rxBps, txBps, interfaces } = selectedSample ?? history.latestSample;
  const { isStale } = history;

  const rates = history.samples.flatMap((sample) => [sample.rxBps ?? 0, sample.txBps ?? 0]);
  const peakRate = Math.max(BYTES_PER_KILOBYTE, rxBps ?? 0, txBps ?? 0, ...rates);
  const unit = selectByteUnit(peakRate);
  const interfaceNames = interfaces.filter(({ isCounted }) => isCounted).map(({ name }) => name);
  const unitLabel = t("units.perSecond", { value: t(`units.${unit.name}`) });

  return (
    <MetricCard
      icon={ArrowDownUp}
      color="rx"
      title={t("metrics.network")}
      subtitle={[interfaceNames.join(", "), unitLabel].filter(Boolean).join(" · ")}
      trailing={
        <View className="min-w-[80px] gap-1">
          <RateValue
            direction="rx"
            bytesPerSecond={rxBps}
            isStale={isStale}
            isEmphasized={!isStale}
            className="justify-between"
          />
          <RateValue
            direction="tx"
            bytesPerSecond={txBps}
            isStale={isStale}
            isEmphasized={!isStale}
            className="justify-between"
          />
        </View>
      }
    >
      <TimeChart
        history={history}
        series={[
          { color: "rx", getValue: (sample) => sample.rxBps },
          { color: "tx", getValue: (sample) => sample.txBps },
        ]}
        maxValue={roundUpAxisMaximum(peakRate / unit.size) * unit.size}
        formatAxisValue={(rate) => formatNumber(rate / unit.size, rate < unit.size ? 1 : 0)}
        selectedSample={selectedSample}
        onSelectSample={setSelectedSample}
      />
    </MetricCard>
  );
}
