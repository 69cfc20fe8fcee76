import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Skeleton } from "~/components/ui/Skeleton";

const LINE_CLASS_NAMES = ["h-3 w-4/5", "h-3 w-3/5", "h-3 w-11/12", "h-3 w-2/5", "h-3 w-2/3"];

export function LogSkeleton() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t("common.loading")} className="gap-[9px] p-4">
      {LINE_CLASS_NAMES.map((className) => (
        <Skeleton key={className} className={className} />
      ))}
    </View>
  );
}
