import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { MatchSearchField } from "~/components/ui/MatchSearchField";
import type { SearchDirection } from "~/lib/terminal/page-messages";
import type { TerminalView } from "~/stores/terminal/terminal-view";

/** Searches the scrollback, starting at the newest line. */
export function TerminalSearchBar({ view, onClose }: { view: TerminalView; onClose(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const { matchIndex, matchCount } = useStore(view.pageStore);
  const findMatch = (direction: SearchDirection) =>
    view.postMessage({ type: "search", query, direction });

  useEffect(() => {
    view.postMessage({ type: "search", query, direction: "older" });
    return () => view.postMessage({ type: "search", query: "", direction: "older" });
  }, [query, view]);

  return (
    <View className="flex-1 pl-2.5">
      <MatchSearchField
        label={t("terminal.search.label")}
        value={query}
        onChangeText={setQuery}
        onClose={onClose}
        matchIndex={matchIndex}
        matchCount={matchCount}
        onStep={(step) => findMatch(step < 0 ? "older" : "newer")}
      />
    </View>
  );
}
