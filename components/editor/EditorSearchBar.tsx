import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { MatchControls } from "~/components/ui/MatchControls";
import { SearchField } from "~/components/ui/SearchField";
import { useBackButton } from "~/hooks/useBackButton";
import type { EditorView } from "~/stores/files/editor-view";

export function EditorSearchBar({ view, onClose }: { view: EditorView; onClose(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const { loadCount, ...searchResult } = useStore(view.pageStore);

  useBackButton(onClose, useIsFocused());
  useEffect(() => {
    view.postMessage({ type: "search", query });
    return () => view.postMessage({ type: "search", query: "" });
  }, [loadCount, query, view]);

  return (
    <SearchField
      label={t("editor.search")}
      value={query}
      className="px-4 pb-3"
      onChangeText={setQuery}
      onClose={onClose}
      trailing={
        query !== "" && (
          <MatchControls
            {...searchResult}
            onStep={(step) => view.postMessage({ type: "selectMatch", step })}
          />
        )
      }
    />
  );
}
