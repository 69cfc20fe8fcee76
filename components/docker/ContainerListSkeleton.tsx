import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "~/components/ui/ListCard";
import { Skeleton } from "~/components/ui/Skeleton";

const ROW_COUNT = 4;

export function ContainerListSkeleton() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t("common.loading")} className="gap-2 px-4">
      <View className="h-11 flex-row items-center gap-2">
        <Skeleton className="h-[34px] w-16 rounded-full" />
        <Skeleton className="h-[34px] w-24 rounded-full" />
        <View className="flex-1" />
        <Skeleton className="h-10 w-10 rounded-full" />
        <Skeleton className="h-10 w-10 rounded-full" />
      </View>
      <ListCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="h-[77px] flex-row items-center gap-3 px-4">
            <Skeleton className="h-3 w-3 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-24" />
              <Skeleton className="h-2.5 w-32" />
              <Skeleton className="h-2.5 w-20" />
            </View>
            <Skeleton className="h-8 w-20" />
          </View>
        ))}
      </ListCard>
    </View>
  );
}
