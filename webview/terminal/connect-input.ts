import type { Terminal } from "@xterm/xterm";
import { encodeKey, type Modifiers } from "~/lib/terminal/encode-key";
import type { PageEvent } from "~/lib/terminal/page-messages";
import { needsPasteConfirmation, sanitizePastedText } from "~/lib/terminal/paste-text";
import { connectIme } from "./connect-ime";

/** Sends typed keys, pasted text and the terminal's own reports to the app, unless `isMuted`. */
export function connectInput(
  terminal: Terminal,
  sendEvent: (event: PageEvent) => void,
  isMuted: () => boolean
) {
  const { commitComposition } = connectIme(terminal, (text) => pasteText(text, false));
  let isInsertingText = false;
  let isModifierActive = false;

  /** Sends the pending composition, then what `emitData` emits. Ctrl and Alt apply to neither. */
  function insertVerbatim(emitData?: () => void): void {
    isInsertingText = true;
    commitComposition();
    emitData?.();
    isInsertingText = false;
  }

  function pasteText(rawText: string, isConfirmed: boolean): void {
    const text = sanitizePastedText(rawText);
    if (!isConfirmed && needsPasteConfirmation(text, terminal.modes.bracketedPasteMode)) {
      sendEvent({ type: "confirmPaste", text });
    } else if (text) {
      insertVerbatim(() => terminal.paste(text));
    }
  }

  function handleNativePaste(event: ClipboardEvent): void {
    event.preventDefault();
    event.stopPropagation();
    pasteText(event.clipboardData?.getData("text/plain") ?? "", false);
  }

  terminal.onData((text) => {
    const isCharacter = !isInsertingText && text.length === 1;
    if (text && !isMuted()) sendEvent({ type: isCharacter ? "character" : "input", text });
  });
  terminal.onBinary((text) => {
    const bytes = Array.from(text, (character) => character.charCodeAt(0));
    if (!isMuted()) sendEvent({ type: "binaryInput", bytes });
  });
  window.addEventListener("paste", handleNativePaste, true);
  window.addEventListener("compositionupdate", () => {
    // Some Android keyboards compose every word, which would delay Ctrl-C until the next space.
    if (isModifierActive) setTimeout(commitComposition);
  });

  return {
    pasteText,

    pressKey(key: string, modifiers: Modifiers): void {
      const sequence = encodeKey(key, modifiers, terminal.modes.applicationCursorKeysMode);
      insertVerbatim(() => terminal.input(sequence));
    },

    setModifierActive(isActive: boolean): void {
      isModifierActive = isActive;
      if (isActive) insertVerbatim();
    },
  };
}
