import { useTranslation } from "react-i18next";
import { MatchControls } from "~/components/ui/MatchControls";
import { SearchField } from "~/components/ui/SearchField";
import type { LogNavigation } from "~/hooks/useLogNavigation";

interface LogSearchBarProps {
  navigation: LogNavigation;
  onClose(): void;
}

export function LogSearchBar({ navigation, onClose }: LogSearchBarProps) {
  const { t } = useTranslation();
  const { query, matchIndexes, selectedIndex, changeQuery, selectMatch } = navigation;

  return (
    <SearchField
      label={t("logs.search")}
      value={query}
      className="px-4 pb-2"
      onChangeText={changeQuery}
      onClose={onClose}
      trailing={
        query !== "" && (
          <MatchControls
            matchIndex={matchIndexes.findIndex((index) => index === selectedIndex)}
            matchCount={matchIndexes.length}
            onStep={(step) => selectMatch(step === 1 ? "next" : "previous")}
          />
        )
      }
    />
  );
}
