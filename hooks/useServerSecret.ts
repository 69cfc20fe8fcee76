import { useEffect, useState } from "react";
import {
  EMPTY_SERVER_SECRET,
  loadServerSecret,
  type ServerSecret,
} from "~/lib/servers/server-secret";
import { useServices } from "./useServices";

interface SecretState {
  secret?: ServerSecret;
  error?: unknown;
}

/** Loads a server's secret. Both fields are undefined while it loads. */
export function useServerSecret(serverId: string | undefined): SecretState {
  const { secretStorage } = useServices();
  const [state, setState] = useState<SecretState>({});

  useEffect(() => {
    if (!serverId) return;
    loadServerSecret(secretStorage, serverId).then(
      (secret) => setState({ secret }),
      (error: unknown) => setState({ error })
    );
  }, [secretStorage, serverId]);

  return serverId ? state : { secret: EMPTY_SERVER_SECRET };
}
