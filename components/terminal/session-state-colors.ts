import type { SessionState } from "~/lib/terminal/session-status";
import type { ColorName } from "~/lib/theme";

export const SESSION_STATE_COLORS: Record<SessionState, ColorName> = {
  connecting: "warning",
  open: "success",
  reconnecting: "warning",
  closed: "muted-foreground",
  failed: "destructive",
};
