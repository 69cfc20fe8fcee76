import { View } from "react-native";
import { getUsageColor } from "~/components/metrics/usage-color";
import { ProgressBar } from "~/components/ui/ProgressBar";

const MAX_COLUMN_COUNT = 8;

export function CoreBars({ corePcts, isStale }: { corePcts: (number | null)[]; isStale: boolean }) {
  const columnCount = Math.min(MAX_COLUMN_COUNT, corePcts.length);

  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-2">
      {corePcts.map((percent, coreIndex) => (
        <View
          key={coreIndex}
          className="px-1"
          style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
        >
          <ProgressBar
            percent={percent ?? 0}
            color={isStale ? "inactive" : getUsageColor(percent, "primary")}
          />
        </View>
      ))}
    </View>
  );
}
