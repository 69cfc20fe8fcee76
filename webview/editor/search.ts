import { SearchCursor } from "@codemirror/search";
import {
  type EditorState,
  type Extension,
  StateEffect,
  StateField,
  type Text,
} from "@codemirror/state";
import { Decoration, EditorView, ViewPlugin } from "@codemirror/view";
import type { EditorEvent } from "~/lib/editor/page-messages";

const MAX_MATCH_COUNT = 9999;
const MATCH_MARK = Decoration.mark({ class: "search-match" });
const SELECTED_MATCH_MARK = Decoration.mark({ class: "search-match selected" });

interface SearchState {
  query: string;
  matches: { from: number; to: number }[];
  /** -1 without a match. */
  matchIndex: number;
}

/** Ignores case, and selects the first match at or after `startOffset`. */
function searchText(text: Text, query: string, startOffset: number): SearchState {
  const matches: SearchState["matches"] = [];
  const cursor = new SearchCursor(text, query, 0, text.length, (value) => value.toLowerCase());
  while (query !== "" && matches.length < MAX_MATCH_COUNT && !cursor.next().done) {
    matches.push(cursor.value);
  }

  const nextIndex = matches.findIndex(({ from }) => from >= startOffset);
  return { query, matches, matchIndex: matches.length > 0 ? Math.max(0, nextIndex) : -1 };
}

const setSearchEffect = StateEffect.define<SearchState>();

const searchField = StateField.define<SearchState>({
  create: ({ doc }) => searchText(doc, "", 0),
  update(search, { effects, docChanged, newDoc, newSelection }) {
    for (const effect of effects) if (effect.is(setSearchEffect)) return effect.value;
    return docChanged && search.query
      ? searchText(newDoc, search.query, newSelection.main.head)
      : search;
  },
  provide: (field) =>
    EditorView.decorations.from(field, ({ matches, matchIndex }) =>
      Decoration.set(
        matches.map(({ from, to }, index) =>
          (index === matchIndex ? SELECTED_MATCH_MARK : MATCH_MARK).range(from, to)
        )
      )
    ),
});

function showSearch(view: EditorView, search: SearchState): void {
  const match = search.matches[search.matchIndex];
  view.dispatch(
    { effects: setSearchEffect.of(search) },
    match
      ? {
          selection: { anchor: match.from },
          effects: EditorView.scrollIntoView(match.to, { y: "center" }),
        }
      : {}
  );
}

export function getSearchQuery(state: EditorState): string {
  return state.field(searchField, false)?.query ?? "";
}

export function findMatches(view: EditorView, query: string): void {
  showSearch(view, searchText(view.state.doc, query, view.state.selection.main.from));
}

/** Moves the selection by `step` matches, and wraps at both ends. */
export function selectMatch(view: EditorView, step: number): void {
  const search = view.state.field(searchField);
  const matchCount = search.matches.length;
  if (matchCount > 0) {
    showSearch(view, {
      ...search,
      matchIndex: (search.matchIndex + step + matchCount) % matchCount,
    });
  }
}

export function createSearchExtension(
  initialQuery: string,
  sendEvent: (event: EditorEvent) => void
): Extension {
  function reportResult(state: EditorState): void {
    const { matches, matchIndex } = state.field(searchField);
    sendEvent({ type: "searchResult", matchIndex, matchCount: matches.length });
  }

  const reporter = ViewPlugin.define((view) => {
    reportResult(view.state);
    return {
      update({ state, startState }) {
        if (state.field(searchField) !== startState.field(searchField)) reportResult(state);
      },
    };
  });
  return [searchField.init(({ doc }) => searchText(doc, initialQuery, 0)), reporter];
}
