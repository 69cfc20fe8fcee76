import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

export function NoResultsState({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      color="muted-foreground"
      title={t("common.noResults.title")}
      message={t("common.noResults.message")}
    >
      <Button variant="outline" label={t("common.noResults.clear")} onPress={onClear} />
    </EmptyState>
  );
}
