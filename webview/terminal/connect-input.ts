import type { Terminal } from "@xterm/xterm";
import { encodeKey, type Modifiers } from "~/lib/terminal/encode-key";
import type { PageEvent } from "~/lib/terminal/page-messages";
import { needsPasteConfirmation, sanitizePastedText } from "~/lib/terminal/paste-text";

/** Sends typed keys, pasted text and the terminal's own reports to the app, unless `isMuted`. */
export function connectInput(
  terminal: Terminal,
  sendEvent: (event: PageEvent) => void,
  isMuted: () => boolean
) {
  let isInsertingText = false;
  let isComposing = false;
  let isModifierActive = false;

  /** Sends the pending composition, then what `emitData` emits. Ctrl and Alt apply to neither. */
  function insertVerbatim(emitData?: () => void): void {
    isInsertingText = true;
    commitComposition();
    emitData?.();
    isInsertingText = false;
  }

  /** xterm.js sends its composition on any keydown, and an empty field ends it in the IME. */
  function commitComposition(): void {
    if (!isComposing || !terminal.textarea) return;
    isComposing = false;
    terminal.textarea.dispatchEvent(new KeyboardEvent("keydown"));
    terminal.textarea.value = "";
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
    if (!isMuted()) sendEvent({ type: isCharacter ? "character" : "input", text });
  });
  terminal.onBinary((text) => {
    const bytes = Array.from(text, (character) => character.charCodeAt(0));
    if (!isMuted()) sendEvent({ type: "binaryInput", bytes });
  });
  window.addEventListener("paste", handleNativePaste, true);
  window.addEventListener("compositionend", () => (isComposing = false));
  window.addEventListener("compositionupdate", () => {
    isComposing = true;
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
