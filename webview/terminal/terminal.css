@import "@xterm/xterm/css/xterm.css";

@font-face {
  font-family: "JetBrains Mono";
  font-weight: 400;
  src: url("../../assets/fonts/JetBrainsMono-Regular.woff2");
}

@font-face {
  font-family: "JetBrains Mono";
  font-weight: 600;
  src: url("../../assets/fonts/JetBrainsMono-SemiBold.woff2");
}

body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  font-variant-ligatures: none;
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
  -webkit-touch-callout: none;
}

.xterm {
  box-sizing: border-box;
  height: 100%;
  padding: 8px 0 4px 12px;
}

.xterm .xterm-viewport {
  overflow: hidden;
  background: var(--background);
}

/* A touch sends no more events once its target is removed, and each render replaces the rows. */
.xterm-screen * {
  pointer-events: none;
}

/* iOS accepts no text in a field that cannot be selected, and draws the caret of a transparent one. */
.xterm .xterm-helper-textarea {
  caret-color: transparent;
  user-select: text;
}

.xterm .composition-view {
  background: var(--input);
  color: var(--foreground);
  text-decoration: underline;
}

.xterm .slider {
  border-radius: 3px;
}

/* A 12-point dot at the top of a 44-point touch target. */
.selection-handle {
  position: absolute;
  z-index: 20;
  width: 44px;
  height: 44px;
  margin: -3px 0 0 -22px;
  background: radial-gradient(circle at 22px 6px, var(--primary) 5.5px, transparent 6px);
}
