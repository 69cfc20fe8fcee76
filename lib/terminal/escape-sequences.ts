/** Ends an escape sequence that was cut off. */
export const CANCEL_SEQUENCE = "\x18";

/** Leaving the alternate screen restores a saved cursor, so the screen is entered first to save one. */
const LEAVE_ALTERNATE_SCREEN = "\x1b[?1049h\x1b[?1049l";
/** Also shows a hidden cursor, which `Terminal.reset` does not. */
export const SOFT_RESET = "\x1b[!p";
const DISABLE_MOUSE_REPORTS = "\x1b[?1000;1006l";
const ERASE_BELOW = "\x1b[J";

/** Resets the modes that the previous shell left on, and prints `label` on a line of its own. */
export function buildShellMarker(label: string): string {
  const reset = CANCEL_SEQUENCE + LEAVE_ALTERNATE_SCREEN + SOFT_RESET + DISABLE_MOUSE_REPORTS;
  return `${reset}\r\n${ERASE_BELOW}\x1b[33m──── ${label} ────\x1b[0m\r\n`;
}

/** Turns on each DEC private mode in `modes`. */
export function buildModeSequence(modes: number[]): string {
  return modes.map((mode) => `\x1b[?${mode}h`).join("");
}
