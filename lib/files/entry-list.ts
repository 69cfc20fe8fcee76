import { type DirectoryEntry, isDirectory } from "./directory-entries";

export const SORT_ORDERS = ["name", "nameDescending", "newest", "oldest", "largest"] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

type Comparator = (first: DirectoryEntry, second: DirectoryEntry) => number;

function compareNames(first: DirectoryEntry, second: DirectoryEntry): number {
  if (first.sortKey === second.sortKey) return first.name < second.name ? -1 : 1;
  return first.sortKey < second.sortKey ? -1 : 1;
}

function getFileSize({ target }: DirectoryEntry): number {
  return target?.type === "file" ? target.size : 0;
}

const COMPARATORS: Record<SortOrder, Comparator> = {
  name: compareNames,
  nameDescending: (first, second) => compareNames(second, first),
  newest: (first, second) => second.modifiedAt - first.modifiedAt || compareNames(first, second),
  oldest: (first, second) => first.modifiedAt - second.modifiedAt || compareNames(first, second),
  largest: (first, second) =>
    getFileSize(second) - getFileSize(first) || compareNames(first, second),
};

/** Directories and links to directories come first in every order. */
export function sortEntries(entries: DirectoryEntry[], sortOrder: SortOrder): DirectoryEntry[] {
  const directories = entries.filter(isDirectory).sort(COMPARATORS[sortOrder]);
  const files = entries.filter((entry) => !isDirectory(entry)).sort(COMPARATORS[sortOrder]);
  return directories.concat(files);
}

/** A `query` that starts with a dot also matches hidden entries. */
export function filterEntries(
  entries: DirectoryEntry[],
  query: string,
  showsHiddenFiles: boolean
): DirectoryEntry[] {
  const lowerCaseQuery = query.trim().toLowerCase();
  const includesHidden = showsHiddenFiles || lowerCaseQuery.startsWith(".");
  return entries.filter(
    ({ name }) =>
      (includesHidden || !name.startsWith(".")) && name.toLowerCase().includes(lowerCaseQuery)
  );
}
