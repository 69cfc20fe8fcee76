@font-face {
  font-family: "JetBrains Mono";
  src: url("../../assets/fonts/JetBrainsMono-Regular.woff2");
}

body {
  position: fixed;
  inset: 0;
  margin: 0;
  color: var(--foreground);
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}

/* Each selector starts with `body`, which outranks CodeMirror's base theme. */
body .cm-editor {
  height: 100%;
}

body .cm-editor.cm-focused {
  outline: none;
}

body .cm-editor .cm-scroller {
  overflow: auto;
  font:
    13px/21px "JetBrains Mono",
    monospace;
  font-variant-ligatures: none;
}

body .cm-editor .cm-content {
  padding: 10px 0 32px;
  caret-color: var(--primary);
}

body .cm-editor .cm-line {
  padding: 0 12px 0 4px;
}

body .cm-editor .indented-line {
  padding-left: calc(4px + var(--indent));
  text-indent: calc(-1 * var(--indent));
}

body .cm-editor .cm-gutters {
  border: none;
  background: var(--background);
  color: var(--muted-foreground);
  font-size: 11px;
  -webkit-user-select: none;
  user-select: none;
}

body .cm-editor .cm-lineNumbers .cm-gutterElement {
  min-width: 40px;
  padding: 0 10px 0 12px;
}

body .cm-editor .cm-activeLine,
body .cm-editor .cm-activeLineGutter {
  background: var(--card);
  color: var(--foreground);
}

body .cm-editor .cm-specialChar {
  color: var(--warning);
}

.search-match {
  border-radius: 2px;
  background: var(--input);
}

.search-match.selected,
.search-match.selected * {
  background: var(--warning);
  color: var(--background);
}
