import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "~/components/ui/ListCard";
import { Skeleton } from "~/components/ui/Skeleton";

const ROW_COUNT = 7;

export function PolledListSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t("common.loading")}
      className="flex-1 overflow-hidden px-4"
    >
      <ListCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="h-[58px] flex-row items-center justify-between px-4">
            <View className="gap-2">
              <Skeleton className="h-3.5 w-24" />
              <Skeleton className="h-2.5 w-40" />
            </View>
            <Skeleton className="h-4 w-14" />
          </View>
        ))}
      </ListCard>
    </View>
  );
}
