import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";

/** One row high, so that the last lines stay visible on a phone in landscape. */
export function LogEndedBar({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 border-t border-border bg-primary/10 py-1.5 pl-4 pr-1.5">
      <View role="alert" accessible aria-live="polite" className="flex-1">
        <Text variant="control" color="foreground">
          {t("logs.ended.title")}
        </Text>
        <Text variant="caption">{t("logs.ended.message")}</Text>
      </View>
      <IconButton
        variant="plain"
        color="primary"
        icon={RotateCw}
        iconSize={18}
        label={t("common.retry")}
        onPress={onRetry}
      />
    </View>
  );
}
