import { Unicode11Addon } from "@xterm/addon-unicode11";
import { type ITheme, Terminal } from "@xterm/xterm";
import { ANSI_COLORS } from "~/lib/terminal/ansi-colors";
import { COLORS, getTintColor } from "~/lib/theme";

const FONT_FAMILY = '"JetBrains Mono"';
const FONT_WEIGHTS = { regular: 400, bold: 600 };
const SCROLLBACK_LINE_COUNT = 10_000;
const SCROLLBAR_WIDTH = 6;

const ANSI_COLOR_NAMES: (keyof ITheme)[] = [
  "black",
  "red",
  "green",
  "yellow",
  "blue",
  "magenta",
  "cyan",
  "white",
  "brightBlack",
  "brightRed",
  "brightGreen",
  "brightYellow",
  "brightBlue",
  "brightMagenta",
  "brightCyan",
  "brightWhite",
];

const THEME: ITheme = {
  ...Object.fromEntries(ANSI_COLOR_NAMES.map((name, index) => [name, ANSI_COLORS[index]])),
  background: COLORS.background,
  foreground: COLORS.foreground,
  cursor: COLORS.primary,
  cursorAccent: COLORS.background,
  selectionBackground: getTintColor("primary", 0.4),
  scrollbarSliderBackground: COLORS.inactive,
  overviewRulerBorder: COLORS.background,
};

/** Opens a terminal that fills the page. It has no clipboard addon, so it ignores OSC 52. */
export async function createTerminal(): Promise<Terminal> {
  // The cell size is measured in `open`.
  await Promise.all(
    Object.values(FONT_WEIGHTS).map((weight) => document.fonts.load(`${weight} 1em ${FONT_FAMILY}`))
  );

  const terminal = new Terminal({
    allowProposedApi: true,
    fontFamily: `${FONT_FAMILY}, monospace`,
    fontWeight: FONT_WEIGHTS.regular,
    fontWeightBold: FONT_WEIGHTS.bold,
    // The default handler opens the address of an OSC 8 hyperlink.
    linkHandler: { activate() {} },
    minimumContrastRatio: 4.5,
    overviewRuler: { width: SCROLLBAR_WIDTH },
    scrollback: SCROLLBACK_LINE_COUNT,
    theme: THEME,
  });
  terminal.loadAddon(new Unicode11Addon());
  terminal.unicode.activeVersion = "11";
  terminal.open(document.body);

  // Android keyboards suggest and compose words unless this is off too.
  terminal.textarea?.setAttribute("autocomplete", "off");
  // A screen reader can read the rows. `screenReaderMode` would disable emoji and dictation input.
  document.querySelector(".xterm-rows")?.removeAttribute("aria-hidden");
  return terminal;
}
