import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { type ColorName, COLORS } from "~/lib/theme";

export function Spinner({ color = "muted-foreground" }: { color?: ColorName }) {
  const { t } = useTranslation();
  return <ActivityIndicator size="small" color={COLORS[color]} aria-label={t("common.loading")} />;
}
