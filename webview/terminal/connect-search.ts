import { type ISearchOptions, SearchAddon } from "@xterm/addon-search";
import type { Terminal } from "@xterm/xterm";
import type { PageEvent, SearchDirection } from "~/lib/terminal/page-messages";
import { COLORS } from "~/lib/theme";

const SEARCH_OPTIONS: ISearchOptions = {
  decorations: {
    matchBackground: COLORS.input,
    matchOverviewRuler: COLORS["muted-foreground"],
    activeMatchBorder: COLORS.warning,
    activeMatchColorOverviewRuler: COLORS.warning,
  },
};

/** Returns the function that selects the next match. An empty query ends the search. */
export function connectSearch(terminal: Terminal, sendEvent: (event: PageEvent) => void) {
  const searchAddon = new SearchAddon();
  terminal.loadAddon(searchAddon);
  searchAddon.onDidChangeResults(({ resultIndex, resultCount }) =>
    sendEvent({ type: "searchResult", matchIndex: resultIndex, matchCount: resultCount })
  );

  return function findMatch(query: string, direction: SearchDirection): void {
    if (direction === "older") searchAddon.findPrevious(query, SEARCH_OPTIONS);
    else searchAddon.findNext(query, SEARCH_OPTIONS);
  };
}
