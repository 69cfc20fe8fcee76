/** The only definition of each colour. Tailwind, icons, charts and WebView pages all read it. */
export const COLORS = {
  background: "#020617",
  chrome: "#0b1120",
  card: "#0f172a",
  muted: "#1e293b",
  border: "#1e293b",
  input: "#334155",
  inactive: "#475569",
  scrim: "#000000",
  foreground: "#f8fafc",
  "muted-foreground": "#94a3b8",
  primary: "#60a5fa",
  success: "#34d399",
  warning: "#fbbf24",
  destructive: "#f87171",
  memory: "#a78bfa",
  disk: "#2dd4bf",
  rx: "#22d3ee",
  tx: "#f472b6",
} as const;

export type ColorName = keyof typeof COLORS;

/** One family for each weight, because Android selects no weight within a loaded family. */
export const FONT_FAMILIES = {
  sans: "Inter-Regular",
  "sans-medium": "Inter-Medium",
  "sans-semibold": "Inter-SemiBold",
  "sans-bold": "Inter-Bold",
  mono: "JetBrainsMono-Regular",
  "mono-semibold": "JetBrainsMono-SemiBold",
} as const;

/** Window width, in points, from which the app shows a side rail and two panes. */
export const WIDE_LAYOUT_MIN_WIDTH = 768;

export const FORM_MAX_WIDTH = 640;

/** Returns the colour as `#rrggbbaa`, for an `opacity` from 0 to 1. */
export function getTintColor(color: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${COLORS[color]}${alpha.toString(16).padStart(2, "0")}`;
}
