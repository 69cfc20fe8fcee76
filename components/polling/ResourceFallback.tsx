import type { ReactNode } from "react";
import { ErrorState } from "~/components/ui/ErrorState";
import { useAppStatus } from "~/hooks/useAppStatus";
import type { PolledResource } from "~/hooks/usePolledResource";
import type { Server } from "~/lib/servers/server";
import { NoNetworkState } from "./NoNetworkState";
import { RefreshButton } from "./RefreshButton";

interface ResourceFallbackProps {
  server: Server;
  resource: PolledResource<unknown>;
  /** The skeleton. */
  children: ReactNode;
}

/** Replaces the content of a resource that has no value. */
export function ResourceFallback({
  server,
  resource: { error, refreshData },
  children,
}: ResourceFallbackProps) {
  const { hasNetwork } = useAppStatus();
  if (!hasNetwork) return <NoNetworkState />;
  if (!error) return children;

  return (
    <ErrorState error={error}>
      <RefreshButton server={server} error={error} onRefresh={refreshData} />
    </ErrorState>
  );
}
