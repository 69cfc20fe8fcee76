import { useTranslation } from "react-i18next";
import { MatchSearchField } from "~/components/ui/MatchSearchField";
import type { LogNavigation } from "~/hooks/useLogNavigation";

interface LogSearchBarProps {
  navigation: LogNavigation;
  onClose(): void;
}

export function LogSearchBar({ navigation, onClose }: LogSearchBarProps) {
  const { t } = useTranslation();
  const { query, matchIndexes, selectedIndex, changeQuery, selectMatch } = navigation;

  return (
    <MatchSearchField
      label={t("logs.search")}
      value={query}
      className="px-4 pb-2"
      onChangeText={changeQuery}
      onClose={onClose}
      matchIndex={matchIndexes.findIndex((index) => index === selectedIndex)}
      matchCount={matchIndexes.length}
      onStep={(step) => selectMatch(step === 1 ? "next" : "previous")}
    />
  );
}
