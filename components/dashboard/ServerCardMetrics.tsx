import HardDrive from "lucide-react-native/icons/hard-drive";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RateValue } from "~/components/metrics/RateValue";
import { getUsageColor } from "~/components/metrics/usage-color";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import { calculateMemoryPct, type MetricSample, selectMainDisk } from "~/lib/metrics/metric-sample";
import { UsageGauge } from "./UsageGauge";

export function ServerCardMetrics({ sample, isStale }: { sample: MetricSample; isStale: boolean }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const mainDisk = selectMainDisk(sample.disks);

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-3.5">
        <UsageGauge
          label={t("metrics.cpu")}
          percent={sample.cpuPct}
          color="primary"
          isStale={isStale}
        />
        <UsageGauge
          label={t("metrics.ram")}
          percent={calculateMemoryPct(sample)}
          color="memory"
          isStale={isStale}
        />
        <UsageGauge
          label={t("metrics.disk")}
          percent={mainDisk?.usedPct ?? null}
          color="disk"
          isStale={isStale}
        />
      </View>
      <View className="flex-row gap-3.5">
        <RateValue
          direction="rx"
          bytesPerSecond={sample.rxBps}
          isStale={isStale}
          className="-mr-2 shrink grow basis-2"
        />
        <RateValue
          direction="tx"
          bytesPerSecond={sample.txBps}
          isStale={isStale}
          className="-mr-2 shrink grow basis-2"
        />
        <View className="flex-1 flex-row items-center justify-between gap-1">
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1} className="shrink">
            {t("metrics.load")}
          </Text>
          <Text variant="monoCaption" maxFontSizeMultiplier={1.1}>
            {formatNumber(sample.load1, sample.load1 < 10 ? 2 : 1)}
          </Text>
        </View>
      </View>
      {mainDisk && mainDisk.mount !== "/" && (
        <View className="flex-row items-center gap-1.5">
          <Icon
            icon={HardDrive}
            size={13}
            color={isStale ? "muted-foreground" : getUsageColor(mainDisk.usedPct, "disk")}
          />
          <Text variant="caption" numberOfLines={1} ellipsizeMode="head" className="shrink">
            {t("dashboard.mainDisk", {
              mount: mainDisk.mount,
              percent: formatPercent(mainDisk.usedPct),
            })}
          </Text>
        </View>
      )}
    </View>
  );
}
