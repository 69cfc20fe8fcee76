import { View } from "react-native";
import { Card } from "~/components/ui/Card";
import { Skeleton } from "~/components/ui/Skeleton";

/** As in `OverviewCards`, the first two share a row in a wide pane. */
const CARDS = [
  { name: "cpu", flexBasis: 294 },
  { name: "memory", flexBasis: 294 },
  { name: "network", flexBasis: "100%" },
] as const;

export function OverviewSkeleton() {
  return (
    <View className="flex-1 flex-row flex-wrap content-start gap-3 overflow-hidden px-4">
      {CARDS.map(({ name, flexBasis }) => (
        <Card key={name} className="max-w-full grow gap-4 p-4" style={{ flexBasis }}>
          <View className="flex-row justify-between">
            <View className="gap-2">
              <Skeleton className="h-4 w-20" />
              <Skeleton className="h-3 w-36" />
            </View>
            <Skeleton className="h-8 w-14" />
          </View>
          <Skeleton className="h-[104px]" />
        </Card>
      ))}
    </View>
  );
}
