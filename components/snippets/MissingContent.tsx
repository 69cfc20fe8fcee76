import ZapOff from "lucide-react-native/icons/zap-off";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/ui/EmptyState";
import { NavigationBar } from "~/components/ui/NavigationBar";

/** The content of a screen whose snippet or run has been deleted. */
export function MissingContent() {
  const { t } = useTranslation();

  return (
    <>
      <NavigationBar title={t("tabs.snippets")} />
      <EmptyState
        icon={ZapOff}
        color="muted-foreground"
        title={t("snippets.missing.title")}
        message={t("snippets.missing.message")}
      />
    </>
  );
}
