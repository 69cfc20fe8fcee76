import { View } from "react-native";
import { Skeleton } from "~/components/ui/Skeleton";

const COLUMNS = ["cpu", "memory", "disk"];

/** Has the height of `ServerCardMetrics`, so the list does not move when the first sample arrives. */
export function ServerCardSkeleton() {
  return (
    <View className="h-[60px] flex-row gap-3.5">
      {COLUMNS.map((column) => (
        <View key={column} className="flex-1 justify-between pt-1">
          <Skeleton className="h-3.5 w-3/5" />
          <Skeleton className="h-[5px]" />
          <Skeleton className="h-3.5 w-4/5" />
        </View>
      ))}
    </View>
  );
}
