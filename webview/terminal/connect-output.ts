import type { Terminal } from "@xterm/xterm";
import { buildModeSequence, CANCEL_SEQUENCE, SOFT_RESET } from "~/lib/terminal/escape-sequences";
import type { PageEvent } from "~/lib/terminal/page-messages";

const MOUSE_TRACKING_MODES = { none: false, x10: 9, vt200: 1000, drag: 1002, any: 1003 } as const;
const PRIVATE_MODES = {
  applicationCursor: 1,
  focusReports: 1004,
  sgrMouse: 1006,
  alternateScreen: 1049,
  bracketedPaste: 2004,
};

function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}

/** Returns a function that lists the DEC private modes which a new view must restore. */
function trackPrivateModes(terminal: Terminal): () => number[] {
  let isSgrMouse = false;

  // `terminal.modes` omits the mouse encoding. Returning false runs the built-in handler too.
  for (const final of ["h", "l"]) {
    terminal.parser.registerCsiHandler({ prefix: "?", final }, (parameters) => {
      if (parameters.includes(PRIVATE_MODES.sgrMouse)) isSgrMouse = final === "h";
      return false;
    });
  }

  return function getPrivateModes() {
    const { modes, buffer } = terminal;
    const mouseMode = MOUSE_TRACKING_MODES[modes.mouseTrackingMode];
    return [
      buffer.active.type === "alternate" && PRIVATE_MODES.alternateScreen,
      modes.applicationCursorKeysMode && PRIVATE_MODES.applicationCursor,
      modes.bracketedPasteMode && PRIVATE_MODES.bracketedPaste,
      modes.sendFocusMode && PRIVATE_MODES.focusReports,
      mouseMode,
      mouseMode && isSgrMouse && PRIVATE_MODES.sgrMouse,
    ].filter((mode) => mode !== false);
  };
}

/** Writes the app's batches to the terminal, and acknowledges each one once it is parsed. */
export function connectOutput(terminal: Terminal, sendEvent: (event: PageEvent) => void) {
  const getPrivateModes = trackPrivateModes(terminal);
  let pendingReplayCount = 0;

  function writeReplay(data: string | Uint8Array, onParsed?: () => void): void {
    pendingReplayCount += 1;
    terminal.write(data, () => {
      pendingReplayCount -= 1;
      onParsed?.();
    });
  }

  return {
    isReplaying: () => pendingReplayCount > 0,

    writeBatch(base64: string, endOffset: number, isReplay: boolean): void {
      const acknowledgeBatch = () =>
        sendEvent({ type: "ack", endOffset, modes: getPrivateModes() });
      if (isReplay) writeReplay(decodeBase64(base64), acknowledgeBatch);
      else terminal.write(decodeBase64(base64), acknowledgeBatch);
    },

    /** Takes effect, and calls `onReset`, after the batches that are still queued. */
    resetScreen(modes: number[], onReset: () => void): void {
      writeReplay(CANCEL_SEQUENCE, () => terminal.reset());
      writeReplay(SOFT_RESET + buildModeSequence(modes), onReset);
    },
  };
}
