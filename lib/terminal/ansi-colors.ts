import { COLORS } from "~/lib/theme";

/** Black, red, green, yellow, blue, magenta, cyan and white, then the bright variant of each. */
export const ANSI_COLORS = [
  COLORS.muted,
  COLORS.destructive,
  COLORS.success,
  COLORS.warning,
  COLORS.primary,
  COLORS.memory,
  COLORS.rx,
  "#cbd5e1",
  "#74849c",
  "#fca5a5",
  "#6ee7b7",
  "#fde68a",
  "#93c5fd",
  "#c4b5fd",
  "#67e8f9",
  COLORS.foreground,
] as const;
