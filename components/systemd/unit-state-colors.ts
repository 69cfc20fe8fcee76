import type { UnitState } from "~/lib/systemd/unit";
import type { ColorName } from "~/lib/theme";

const UNIT_STATE_COLORS: Record<UnitState, ColorName> = {
  failed: "destructive",
  restarting: "warning",
  starting: "warning",
  stopping: "warning",
  running: "success",
  finished: "muted-foreground",
  stopped: "muted-foreground",
};

export function getUnitColor(state: UnitState, isStale: boolean): ColorName {
  return isStale ? "muted-foreground" : UNIT_STATE_COLORS[state];
}
