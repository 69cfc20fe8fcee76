import { FitAddon } from "@xterm/addon-fit";
import type { Terminal } from "@xterm/xterm";
import type { PageEvent } from "~/lib/terminal/page-messages";

/** The keyboard's animation resizes the page on every frame, and the server needs only the result. */
const RESIZE_DEBOUNCE_MS = 50;

/** Keeps the terminal as large as the page, and reports its size. */
export function connectSize(terminal: Terminal, sendEvent: (event: PageEvent) => void) {
  const fitAddon = new FitAddon();
  let resizeTimer: number | undefined;

  function fitTerminal(): void {
    const isHidden = document.body.clientWidth === 0 || document.body.clientHeight === 0;
    if (isHidden) return;
    fitAddon.fit();
    sendEvent({ type: "resize", cols: terminal.cols, rows: terminal.rows });
  }

  terminal.loadAddon(fitAddon);
  new ResizeObserver(() => {
    window.clearTimeout(resizeTimer);
    resizeTimer = window.setTimeout(fitTerminal, RESIZE_DEBOUNCE_MS);
  }).observe(document.body);

  return {
    fitTerminal,
    setFontSize(fontSize: number): void {
      terminal.options.fontSize = fontSize;
      fitTerminal();
    },
  };
}
