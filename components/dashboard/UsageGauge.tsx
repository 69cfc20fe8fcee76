import { View } from "react-native";
import { PercentValue } from "~/components/metrics/PercentValue";
import { getUsageColor } from "~/components/metrics/usage-color";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Text } from "~/components/ui/Text";
import type { ColorName } from "~/lib/theme";

interface UsageGaugeProps {
  label: string;
  percent: number | null;
  color: ColorName;
  isStale: boolean;
}

export function UsageGauge({ label, percent, color, isStale }: UsageGaugeProps) {
  return (
    <View className="flex-1 justify-between gap-1.5">
      <View className="flex-row items-baseline justify-between gap-1">
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1} className="shrink">
          {label}
        </Text>
        <PercentValue
          percent={percent}
          color={isStale ? "muted-foreground" : getUsageColor(percent, "foreground")}
        />
      </View>
      <ProgressBar
        percent={percent ?? 0}
        color={isStale ? "inactive" : getUsageColor(percent, color)}
      />
    </View>
  );
}
