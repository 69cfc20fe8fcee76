export const WARNING_THRESHOLD_PCT = 75;
const CRITICAL_THRESHOLD_PCT = 90;

export type UsageLevel = "normal" | "warning" | "critical";

/** Compares the rounded value, so that the colour agrees with the number on screen. */
export function getUsageLevel(usedPct: number | null): UsageLevel {
  const roundedPct = Math.round(usedPct ?? 0);
  if (roundedPct >= CRITICAL_THRESHOLD_PCT) return "critical";
  return roundedPct >= WARNING_THRESHOLD_PCT ? "warning" : "normal";
}

/** Returns `part` as a percentage of `total`, within 0-100. An empty total gives 0. */
export function calculatePercent(part: number, total: number): number {
  return total > 0 ? Math.min(100, Math.max(0, (100 * part) / total)) : 0;
}
