import type { Extension } from "@codemirror/state";
import {
  Decoration,
  EditorView,
  MatchDecorator,
  ViewPlugin,
  type ViewUpdate,
} from "@codemirror/view";

const MAX_INDENT_COLUMNS = 16;
/** A long path that moved to the next row as a whole would leave the first row almost empty. */
const LONG_WORD_PATTERN = /\S{28}/;

// A negative text indent moves the tab stops, so a line with a tab keeps the plain wrapping.
const indentDecorator = new MatchDecorator({
  regexp: /^ +(?=\S[^\t]*$)/g,
  decorate(addDecoration, from, to, { input: lineText }) {
    const wordBreak = LONG_WORD_PATTERN.test(lineText) ? "break-all" : "inherit";
    const style = `--indent: ${Math.min(to - from, MAX_INDENT_COLUMNS) + 2}ch; word-break: ${wordBreak}`;
    addDecoration(from, from, Decoration.line({ class: "indented-line", attributes: { style } }));
  },
});

const hangingIndent = ViewPlugin.define(
  (view) => ({
    decorations: indentDecorator.createDeco(view),
    update({ docChanged, viewportChanged }: ViewUpdate) {
      if (docChanged || viewportChanged) this.decorations = indentDecorator.createDeco(view);
    },
  }),
  { decorations: (plugin) => plugin.decorations }
);

/** Continues a wrapped line below its own indentation, so that nesting stays readable. */
export const LINE_WRAPPING: Extension = [EditorView.lineWrapping, hangingIndent];
