import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import { formatName } from "~/lib/files/file-name";

const MAX_NAME_COUNT = 5;

/** The names that a confirmation applies to. */
export function NameList({ names }: { names: string[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const omittedCount = names.length - MAX_NAME_COUNT;

  return (
    <View className="gap-0.5 rounded-xl border border-border bg-background px-3.5 py-3">
      {names.slice(0, MAX_NAME_COUNT).map((name, index) => (
        <Text key={index} variant="mono" numberOfLines={1} ellipsizeMode="middle">
          {formatName(name)}
        </Text>
      ))}
      {omittedCount > 0 && (
        <Text variant="secondary">{t("files.more", { amount: formatNumber(omittedCount) })}</Text>
      )}
    </View>
  );
}
