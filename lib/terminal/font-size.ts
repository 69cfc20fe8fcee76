export const MIN_FONT_SIZE = 8;
export const MAX_FONT_SIZE = 24;

/** Returns the nearest whole size within the limits. */
export function clampFontSize(fontSize: number): number {
  return Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, Math.round(fontSize)));
}
