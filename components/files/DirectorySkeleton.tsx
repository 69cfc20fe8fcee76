import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "~/components/ui/ListCard";
import { Skeleton } from "~/components/ui/Skeleton";

const NAME_WIDTHS = ["w-24", "w-32", "w-20", "w-40", "w-28", "w-36"];

export function DirectorySkeleton() {
  const { t } = useTranslation();

  return (
    <View
      role="progressbar"
      accessible
      aria-label={t("common.loading")}
      className="flex-1 overflow-hidden px-4"
    >
      <ListCard>
        {NAME_WIDTHS.map((nameWidth) => (
          <View key={nameWidth} className="h-[58px] flex-row items-center gap-3 px-3.5">
            <Skeleton className="h-9 w-9 rounded-[10px]" />
            <View className="gap-2">
              <Skeleton className={`h-3.5 ${nameWidth}`} />
              <Skeleton className="h-2.5 w-16" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}
