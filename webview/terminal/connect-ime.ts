import type { Terminal } from "@xterm/xterm";

/** The `keyCode` of every key that an IME handles, which on Android is nearly every key. */
const IME_KEY_CODE = 229;

const EDIT_SEQUENCES: Record<string, string> = {
  deleteContentBackward: "\x7f",
  insertLineBreak: "\r",
};

/**
 * Sends an IME's uncomposed text from `input` events, and leaves compositions to xterm.js. For such
 * text xterm.js compares its field after a timer, which loses a key whose `input` event comes later.
 */
export function connectIme(terminal: Terminal, onPaste: (text: string) => void) {
  /** While "ending", xterm.js is about to send the composition and any text that follows it. */
  let composition: "none" | "active" | "ending" = "none";
  let composedText = "";

  function handleInput(event: Event): void {
    event.stopPropagation();
    if (composition !== "none" || !(event instanceof InputEvent)) return;

    const text = event.inputType === "insertText" ? event.data : EDIT_SEQUENCES[event.inputType];
    if (text) terminal.input(text);
  }

  /** A keyboard's own clipboard inserts several lines without a paste event. */
  function handleBeforeInput(event: InputEvent): void {
    if (event.inputType !== "insertText" || !event.data || !/.\r?\n|\n./.test(event.data)) return;
    event.preventDefault();
    onPaste(event.data);
  }

  function handleCompositionEnd(): void {
    composition = "ending";
    setTimeout(() => {
      if (composition === "ending") composition = "none";
    });
  }

  terminal.attachCustomKeyEventHandler((event) => {
    // xterm.js sends the character of a keypress, so no `input` event may repeat it.
    if (event.type === "keypress" && !event.metaKey) event.preventDefault();
    return event.keyCode !== IME_KEY_CODE || event.type !== "keydown";
  });
  window.addEventListener("beforeinput", handleBeforeInput);
  window.addEventListener("input", handleInput, true);
  window.addEventListener("compositionstart", () => (composition = "active"));
  window.addEventListener("compositionupdate", ({ data }) => (composedText = data));
  window.addEventListener("compositionend", handleCompositionEnd);

  return {
    /** Sends the composed text. An empty field ends it in the IME, and a keydown in xterm.js. */
    commitComposition(): void {
      if (composition !== "active" || !terminal.textarea) return;
      composition = "none";
      terminal.textarea.value = "";
      terminal.textarea.dispatchEvent(new KeyboardEvent("keydown"));
      terminal.input(composedText);
    },
  };
}
