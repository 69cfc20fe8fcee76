import { createDirectoryEntry } from "~/lib/files/directory-entries";
import { filterEntries, sortEntries } from "~/lib/files/entry-list";

const ENTRIES = [
  { name: "log10", size: 1, modifiedAt: 4 },
  { name: "Log2", size: 3, modifiedAt: 1 },
  { name: "été", size: 2, modifiedAt: 3 },
  { name: ".env", size: 4, modifiedAt: 2 },
  { name: "var", type: "directory", size: 0, modifiedAt: 0 },
].map((entry) => createDirectoryEntry("/", { type: "file", ...entry }));

const getNames = (entries) => entries.map(({ name }) => name).join(" ");

it.each([
  ["name", "var .env été Log2 log10"],
  ["nameDescending", "var log10 Log2 été .env"],
  ["newest", "var log10 été .env Log2"],
  ["oldest", "var Log2 .env été log10"],
  ["largest", "var .env Log2 été log10"],
])("sorts by %s, with directories first", (sortOrder, expectedNames) => {
  expect(getNames(sortEntries(ENTRIES, sortOrder))).toBe(expectedNames);
});

it.each([
  ["", false, "log10 Log2 été var"],
  ["LOG", false, "log10 Log2"],
  ["v", true, ".env var"],
  [".e", false, ".env"],
])("filters by %j (hidden files: %s)", (query, showsHiddenFiles, expectedNames) => {
  expect(getNames(filterEntries(ENTRIES, query, showsHiddenFiles))).toBe(expectedNames);
});
