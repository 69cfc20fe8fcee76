import { getUsageLevel } from "~/lib/metrics/usage-level";
import type { ColorName } from "~/lib/theme";

/** Returns the warning colour for `usedPct`, or `normalColor` below the thresholds. */
export function getUsageColor(usedPct: number | null, normalColor: ColorName): ColorName {
  const colorsByLevel = {
    normal: normalColor,
    warning: "warning",
    critical: "destructive",
  } as const;
  return colorsByLevel[getUsageLevel(usedPct)];
}
