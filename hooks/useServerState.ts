import { useStore } from "zustand";
import type { AppError } from "~/lib/errors/app-error";
import type { Server } from "~/lib/servers/server";
import { getServerState, type ServerState } from "~/lib/servers/server-state";
import { useAppStatus } from "./useAppStatus";
import { useCurrentTime } from "./useCurrentTime";
import { useServices } from "./useServices";

export type DisplayedServerState = ServerState | "noNetwork";

export function useServerState(server: Server): {
  state: DisplayedServerState;
  error: AppError | null;
} {
  const check = useStore(useServices().checkStore, ({ checks }) => checks[server.id]);
  const { hasNetwork } = useAppStatus();
  const state = getServerState(server, check, useCurrentTime());

  if (!hasNetwork) return { state: "noNetwork", error: null };
  return { state, error: state === "unchecked" ? null : (check?.error ?? null) };
}
