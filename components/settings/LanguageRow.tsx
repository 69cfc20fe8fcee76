import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/ui/ListRow";
import { useOverlays } from "~/hooks/useOverlays";
import { useSettings } from "~/hooks/useSettings";
import { LANGUAGE_NAMES, LANGUAGES } from "~/lib/i18n/languages";

export function LanguageRow() {
  const { t } = useTranslation();
  const { showSelection } = useOverlays();
  const { settings, updateSettings } = useSettings();

  function selectLanguage(): void {
    showSelection({
      title: t("settings.language"),
      options: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      selectedValue: settings.language,
      onSelect: (language) => updateSettings({ language }),
    });
  }

  return (
    <ListRow
      icon={Languages}
      title={t("settings.language")}
      value={LANGUAGE_NAMES[settings.language]}
      onPress={selectLanguage}
    />
  );
}
