/** Room for 14 keys of 44 points, and the bar's padding. */
const SINGLE_ROW_MIN_WIDTH = 624;

const NARROW_LAYOUT = {
  main: ["Esc | ~ / - Up Paste", "Tab Ctrl Alt Fn Left Down Right"],
  function: ["F1 F2 F3 F4 F5 F6 F7", "F8 F9 F10 F11 F12 Home PgUp", "Esc Ctrl Alt Fn Del End PgDn"],
};

const WIDE_LAYOUT = {
  main: ["Esc Tab Ctrl Alt Fn | ~ / - Left Down Up Right Paste"],
  function: [
    "F1 F2 F3 F4 F5 F6 F7 F8 F9 F10 F11 F12 Ins Del",
    "Esc Tab Ctrl Alt Fn Home End PgUp PgDn Left Down Up Right Paste",
  ],
};

/** Returns the key names of the extra-keys bar. Ctrl, Alt and Fn have one position on both pages. */
export function getKeyRows(barWidth: number, isFunctionPage: boolean): string[][] {
  const layout = barWidth >= SINGLE_ROW_MIN_WIDTH ? WIDE_LAYOUT : NARROW_LAYOUT;
  return (isFunctionPage ? layout.function : layout.main).map((row) => row.split(" "));
}
