import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { ListCard } from "~/components/ui/ListCard";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { Skeleton } from "~/components/ui/Skeleton";
import { Spinner } from "~/components/ui/Spinner";
import { Text } from "~/components/ui/Text";

const BAR_CLASS_NAMES = ["h-[5px] w-11/12", "h-[5px] w-3/5", "h-[5px] w-2/5", "h-[5px] w-1/5"];

export function DiskUsageProgress({ onCancel }: { onCancel(): void }) {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <Card className="gap-1.5 px-4 py-3.5">
        <View className="flex-row items-center gap-2.5">
          <Spinner color="disk" />
          <Text variant="bodyStrong" className="flex-1">
            {t("diskUsage.measuring.title")}
          </Text>
          <Button variant="outline" size="small" label={t("common.cancel")} onPress={onCancel} />
        </View>
        <Text variant="secondary">{t("diskUsage.measuring.message")}</Text>
      </Card>
      <ListCard>
        {BAR_CLASS_NAMES.map((className) => (
          <View key={className} className="flex-row items-center gap-3 px-4 py-3">
            <Skeleton className="h-9 w-9 rounded-[10px]" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3 w-24" />
              <Skeleton className={className} />
            </View>
          </View>
        ))}
      </ListCard>
    </ScrollContent>
  );
}
