import { View } from "react-native";
import { Card } from "~/components/ui/Card";
import { Skeleton } from "~/components/ui/Skeleton";

const CARDS = ["cpu", "memory", "network"];

export function OverviewSkeleton() {
  return (
    <View className="flex-1 gap-3 overflow-hidden px-4">
      {CARDS.map((card) => (
        <Card key={card} className="gap-4 p-4">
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
