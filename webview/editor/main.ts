import "./editor.css";
import {
  cursorCharLeft,
  cursorCharRight,
  history,
  historyKeymap,
  indentLess,
  indentMore,
  insertNewlineKeepIndent,
  redo,
  standardKeymap,
  undo,
} from "@codemirror/commands";
import { indentUnit } from "@codemirror/language";
import { Compartment, EditorState, type Extension } from "@codemirror/state";
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  type ViewUpdate,
} from "@codemirror/view";
import type {
  EditorCommand,
  EditorEvent,
  EditorMessage,
  EditorOptions,
} from "~/lib/editor/page-messages";
import type { Syntax } from "~/lib/editor/syntax";
import type { TextChange } from "~/lib/editor/text-file";
import { connectToApp } from "~/webview/app-messages";
import { LINE_WRAPPING } from "./line-wrapping";
import { createSearchExtension, findMatches, getSearchQuery, selectMatch } from "./search";
import { createSyntaxExtension } from "./syntax-modes";

const COMMANDS: Record<EditorCommand, (target: EditorView) => unknown> = {
  undo,
  redo,
  indent: insertIndent,
  cursorLeft: cursorCharLeft,
  cursorRight: cursorCharRight,
  focus: focusVisibleLine,
  blur: ({ contentDOM }) => contentDOM.blur(),
};

const KEY_BINDINGS = [
  // The standard binding also strips the whitespace around the cursor.
  { key: "Enter", run: insertNewline, shift: insertNewline },
  { key: "Tab", run: insertIndent, shift: indentLess },
  ...standardKeymap,
  ...historyKeymap,
];

const sendEvent = connectToApp<EditorMessage, EditorEvent>(handleMessage);
const optionsCompartment = new Compartment();
const view = new EditorView({ parent: document.body, extensions: EditorView.editable.of(false) });
let options: EditorOptions = { isEditable: false, wrapsLines: true, label: "" };

function insertNewline(target: EditorView): boolean {
  return !target.state.readOnly && insertNewlineKeepIndent(target);
}

function insertIndent(target: EditorView): boolean {
  const { state } = target;
  if (state.readOnly || !state.selection.main.empty) return indentMore(target);
  target.dispatch(state.replaceSelection(state.facet(indentUnit)), { scrollIntoView: true });
  return true;
}

/** Moves a cursor that is out of view to the top of the view, so that the focus causes no jump. */
function focusVisibleLine(target: EditorView): void {
  const { scrollTop, clientHeight } = target.scrollDOM;
  const cursorLine = target.lineBlockAt(target.state.selection.main.head);
  if (cursorLine.bottom < scrollTop || cursorLine.top > scrollTop + clientHeight) {
    target.dispatch({
      selection: { anchor: target.lineBlockAtHeight(scrollTop + target.defaultLineHeight).from },
    });
  }
  target.focus();
}

function createOptionsExtension(): Extension {
  return [
    EditorView.editable.of(options.isEditable),
    EditorState.readOnly.of(!options.isEditable),
    EditorView.contentAttributes.of({ "aria-label": options.label }),
    options.isEditable ? [highlightActiveLine(), highlightActiveLineGutter()] : [],
    options.wrapsLines ? LINE_WRAPPING : [],
  ];
}

function reportChanges(update: ViewUpdate, revision: number): void {
  const changes: TextChange[] = [];
  update.changes.iterChanges((from, to, _newFrom, _newTo, text) =>
    changes.push({ from, to, insert: text.toString() })
  );
  if (changes.length > 0) sendEvent({ type: "change", revision, changes });
}

function loadText(text: string, syntax: Syntax | null, revision: number): void {
  const scrollEffect = view.scrollSnapshot();
  const extensions = [
    // Any other separator would normalize the CRs of a file with mixed line endings.
    EditorState.lineSeparator.of("\n"),
    EditorView.clipboardInputFilter.of((pastedText) => pastedText.replace(/\r\n?/g, "\n")),
    EditorView.darkTheme.of(true),
    EditorView.updateListener.of((update) => reportChanges(update, revision)),
    indentUnit.of(syntax !== "yaml" && /^\t/m.test(text) ? "\t" : "  "),
    optionsCompartment.of(createOptionsExtension()),
    keymap.of(KEY_BINDINGS),
    lineNumbers(),
    history(),
    highlightSpecialChars(),
    createSyntaxExtension(syntax),
    createSearchExtension(getSearchQuery(view.state), sendEvent),
  ];
  view.setState(EditorState.create({ doc: text, extensions }));
  view.dispatch({ effects: scrollEffect });
}

function handleMessage(message: EditorMessage): void {
  switch (message.type) {
    case "load":
      return loadText(message.text, message.syntax, message.revision);
    case "configure":
      options = message.options;
      if (!options.isEditable) view.contentDOM.blur();
      return view.dispatch({ effects: optionsCompartment.reconfigure(createOptionsExtension()) });
    case "command":
      return void COMMANDS[message.command](view);
    case "search":
      return findMatches(view, message.query);
    case "selectMatch":
      return selectMatch(view, message.step);
  }
}

// The app shrinks the page when the keyboard opens.
window.addEventListener("resize", () => {
  if (view.hasFocus) view.dispatch({ scrollIntoView: true });
});
sendEvent({ type: "ready" });
