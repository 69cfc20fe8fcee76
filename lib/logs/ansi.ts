import Anser from "anser";
import { ANSI_COLORS } from "~/lib/terminal/ansi-colors";

const COLOR_NAMES = ["black", "red", "green", "yellow", "blue", "magenta", "cyan", "white"];
const COLOR_CLASS_NAMES = [
  ...COLOR_NAMES.map((name) => `ansi-${name}`),
  ...COLOR_NAMES.map((name) => `ansi-bright-${name}`),
];
const COLOR_CUBE_START = 16;
const GRAY_RAMP_START = 232;
const MAX_ACTIVE_SEQUENCE_COUNT = 8;

const STYLE_SEQUENCE_PATTERN = /\x1b\[[\d;]*m/g;
const RESET_SEQUENCE_PATTERN = /^\x1b\[0*[;m]/;
/** A style sequence (captured), another CSI sequence, an OSC string, an escape or a control character. */
const CONTROL_PATTERN =
  /(\x1b\[[\d;]*m)|\x1b\[[0-?]*[ -/]*[@-~]?|\x1b\][^\x07\x1b\n]*|\x1b[ -/]*[0-~]?|[\0-\x08\x0b-\x1f\x7f]/g;

/** A run of text in one style. Colours are CSS colour strings. */
export interface TextSpan {
  text: string;
  color?: string;
  backgroundColor?: string;
  isBold?: boolean;
  isUnderlined?: boolean;
}

/** A progress bar redraws its line after a carriage return, so only the last version is kept. */
export function applyCarriageReturns(line: string): string {
  return line.split("\r").findLast((part) => part.replace(CONTROL_PATTERN, "") !== "") ?? "";
}

/** Removes every control sequence except those that set a style. */
function removeCursorControls(ansiText: string): string {
  const text = ansiText.includes("\r")
    ? ansiText.split("\n").map(applyCarriageReturns).join("\n")
    : ansiText;
  return text.replace(CONTROL_PATTERN, "$1");
}

/** Returns the text of the spans of `parseAnsi`, for searching and copying. */
export function stripAnsi(ansiText: string): string {
  return removeCursorControls(ansiText).replace(STYLE_SEQUENCE_PATTERN, "");
}

/** Returns the style sequences that are still in effect at the end of `ansiText`. */
export function getActiveStyle(ansiText: string): string {
  const sequences = ansiText.match(STYLE_SEQUENCE_PATTERN) ?? [];
  const resetIndex = sequences.findLastIndex((sequence) => RESET_SEQUENCE_PATTERN.test(sequence));
  return sequences.slice(Math.max(0, resetIndex)).slice(-MAX_ACTIVE_SEQUENCE_COUNT).join("");
}

/** Returns red, green and blue for an index from 16 to 255 of xterm's palette. */
function getPaletteChannels(index: number): number[] {
  if (index >= GRAY_RAMP_START) return Array(3).fill(8 + 10 * (index - GRAY_RAMP_START));

  return [36, 6, 1].map((divisor) => {
    const level = Math.floor((index - COLOR_CUBE_START) / divisor) % 6;
    return level === 0 ? 0 : 55 + 40 * level;
  });
}

function resolveColor(className: string | null, trueColor: string): string | undefined {
  if (!className) return undefined;
  if (className === "ansi-truecolor") return `rgb(${trueColor})`;

  const paletteIndex = /^ansi-palette-(\d+)$/.exec(className)?.[1];
  if (paletteIndex) return `rgb(${getPaletteChannels(Number(paletteIndex)).join(", ")})`;
  return ANSI_COLORS[COLOR_CLASS_NAMES.indexOf(className)];
}

export function parseAnsi(ansiText: string): TextSpan[] {
  const options = { use_classes: true, remove_empty: true };
  return Anser.ansiToJson(removeCursorControls(ansiText), options).map((entry) => {
    // Black text is invisible on the app's background.
    const isGray = entry.fg
      ? entry.fg === "ansi-black" && !entry.bg
      : entry.decorations.includes("dim");
    return {
      text: entry.content,
      color: resolveColor(isGray ? "ansi-bright-black" : entry.fg, entry.fg_truecolor),
      backgroundColor: resolveColor(entry.bg, entry.bg_truecolor),
      isBold: entry.decorations.includes("bold"),
      isUnderlined: entry.decorations.includes("underline"),
    };
  });
}
