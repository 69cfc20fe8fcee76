import { useDeferredValue, useMemo, useState } from "react";
import { useStore } from "zustand";
import type { DirectoryEntry } from "~/lib/files/directory-entries";
import { filterEntries, sortEntries } from "~/lib/files/entry-list";
import { toggleItems } from "~/lib/toggle-items";
import { useServices } from "./useServices";

export type EntryList = ReturnType<typeof useEntryList>;

/** The filter and the selection of one directory. Each is null while it is not in use. */
export function useEntryList(entries: DirectoryEntry[] | null) {
  const { sortOrder, showsHiddenFiles } = useStore(useServices().filePreferenceStore);
  const [query, setQuery] = useState<string | null>(null);
  const [selectedNames, setSelectedNames] = useState<Set<string> | null>(null);
  const deferredQuery = useDeferredValue(query ?? "");

  const sortedEntries = useMemo(() => sortEntries(entries ?? [], sortOrder), [entries, sortOrder]);
  const visibleEntries = useMemo(
    () => filterEntries(sortedEntries, deferredQuery, showsHiddenFiles),
    [deferredQuery, showsHiddenFiles, sortedEntries]
  );

  return {
    visibleEntries,
    query,
    setQuery,
    selectedNames,
    selectedEntries: selectedNames
      ? visibleEntries.filter(({ name }) => selectedNames.has(name))
      : [],
    selectEntries: (selection: DirectoryEntry[]) =>
      setSelectedNames(new Set(selection.map(({ name }) => name))),
    endSelection: () => setSelectedNames(null),
    toggleEntry: ({ name }: DirectoryEntry) =>
      setSelectedNames((names) => toggleItems(names ?? [], [name])),
  };
}
