import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { MatchSearchField } from "~/components/ui/MatchSearchField";
import type { EditorView } from "~/stores/files/editor-view";

export function EditorSearchBar({ view, onClose }: { view: EditorView; onClose(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const { loadCount, ...searchResult } = useStore(view.pageStore);

  useEffect(() => {
    view.postMessage({ type: "search", query });
    return () => view.postMessage({ type: "search", query: "" });
  }, [loadCount, query, view]);

  return (
    <MatchSearchField
      {...searchResult}
      label={t("editor.search")}
      value={query}
      className="px-4 pb-3"
      onChangeText={setQuery}
      onClose={onClose}
      onStep={(step) => view.postMessage({ type: "selectMatch", step })}
    />
  );
}
