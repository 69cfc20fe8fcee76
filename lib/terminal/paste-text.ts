const MAX_PREVIEW_LENGTH = 400;
const MAX_PREVIEW_LINE_COUNT = 6;

/** Every C0 and C1 control character, except tab, line feed and carriage return. */
const CONTROL_CHARACTER_PATTERN = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/g;

/** Removes the control characters with which text could end a bracketed paste and run a command. */
export function sanitizePastedText(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, "");
}

/** Without bracketed paste, a shell runs each line as it arrives. */
export function needsPasteConfirmation(text: string, isBracketedPasteMode: boolean): boolean {
  return !isBracketedPasteMode && /[\r\n]/.test(text);
}

/** Returns the start of `text`, with an ellipsis when more follows. */
export function buildPastePreview(text: string): string {
  const fullText = text.trimEnd();
  const preview = fullText
    .slice(0, MAX_PREVIEW_LENGTH)
    .split("\n", MAX_PREVIEW_LINE_COUNT)
    .join("\n");
  return preview === fullText ? preview : `${preview}\n…`;
}
