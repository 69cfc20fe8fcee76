import type { DisplayedServerState } from "~/hooks/useServerState";
import type { ColorName } from "~/lib/theme";

export const SERVER_STATE_COLORS: Record<DisplayedServerState, ColorName> = {
  unchecked: "muted-foreground",
  noNetwork: "muted-foreground",
  online: "success",
  metricsUnavailable: "success",
  hostKeyUntrusted: "warning",
  credentialsMissing: "warning",
  signInRequired: "warning",
  offline: "destructive",
  authFailed: "destructive",
  hostKeyMismatch: "destructive",
};
