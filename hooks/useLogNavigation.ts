import { useMemo, useState } from "react";
import type { LogLine } from "~/lib/logs/log-buffer";
import { findAdjacentMatch, findMatchingLines } from "~/lib/logs/log-search";

interface PausedView {
  /** A snapshot, because a fast log would evict the lines that the user is reading. */
  lines: LogLine[];
  selectedIndex: number | null;
}

export type LogNavigation = ReturnType<typeof useLogNavigation>;

/** The reading position in a log: at its live end, or paused by a scroll or a search. */
export function useLogNavigation(latestLines: LogLine[]) {
  const [pausedView, setPausedView] = useState<PausedView | null>(null);
  const [query, setQuery] = useState("");
  const lines = pausedView?.lines ?? latestLines;
  const selectedIndex = pausedView?.selectedIndex ?? null;
  const matchIndexes = useMemo(() => findMatchingLines(lines, query), [lines, query]);

  function selectLine(index: number | undefined): void {
    if (index !== undefined || pausedView) setPausedView({ lines, selectedIndex: index ?? null });
  }

  return {
    lines,
    query,
    matchIndexes,
    selectedIndex,
    isPaused: pausedView !== null,
    pauseScrolling: () => setPausedView((view) => view ?? { lines, selectedIndex: null }),
    resumeScrolling: () => setPausedView(null),

    changeQuery(text: string): void {
      setQuery(text);
      selectLine(findMatchingLines(lines, text).at(-1));
    },

    selectMatch(direction: "previous" | "next"): void {
      selectLine(findAdjacentMatch(matchIndexes, selectedIndex, direction));
    },
  };
}
