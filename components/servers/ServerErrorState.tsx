import { ErrorState } from "~/components/ui/ErrorState";
import { convertToAppError } from "~/lib/errors/app-error";
import type { Server } from "~/lib/servers/server";
import { isBlockingError } from "~/lib/servers/server-state";
import { ServerRemedyButton } from "./ServerRemedyButton";

interface ServerErrorStateProps {
  server: Server;
  error: unknown;
  onRetry(): void;
}

/** An `ErrorState` for content from a server. A login problem gets its own remedy. */
export function ServerErrorState({ server, error, onRetry }: ServerErrorStateProps) {
  if (!isBlockingError(convertToAppError(error))) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }

  return (
    <ErrorState error={error}>
      <ServerRemedyButton server={server} onConnected={onRetry} />
    </ErrorState>
  );
}
