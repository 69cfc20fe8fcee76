import { getSampleUsageLevel } from "~/lib/metrics/metric-sample";
import { createMetricsPoller } from "~/lib/metrics/metrics-poller";
import { getTrustFields } from "~/lib/ssh/connect-to-server";
import { createConnectionPool } from "~/lib/ssh/connection-pool";
import type { CredentialSource } from "~/lib/ssh/login-policy";
import type { LoginOutcome } from "~/lib/ssh/server-connector";
import { createCheckStore } from "~/stores/servers/check-store";
import { createMetricsStores } from "~/stores/servers/metrics-stores";
import type { BaseServices } from "./create-base-services";

/** What the services of each feature are built from. */
export type CoreServices = BaseServices & ReturnType<typeof createConnectionServices>;

/** Returns whether the server asks for a one-time code, or null when `outcome` does not tell. */
function getSignInRequirement(outcome: LoginOutcome): boolean | null {
  if (!outcome.error) return outcome.needsSignIn;

  const { code, options } = outcome.error;
  return code === "signInRequired" && !options.jumpHost ? true : null;
}

/** Connects the connection pool and the metrics poller to the stores. */
export function createConnectionServices(base: BaseServices, credentialSource: CredentialSource) {
  const { getServer, updateServer } = base.serverStore.getState();
  const { confirmHostKey, requestSecrets } = base.promptStore.getState();
  const checkStore = createCheckStore(base.serverStore);
  const { recordCheck, clearCheck } = checkStore.getState();
  const metricsStores = createMetricsStores(base.documentStorage);

  const connectionPool = createConnectionPool({
    ...credentialSource,
    sshClient: base.adapters.sshClient,
    getServer,

    setServerStatus(serverId, outcome): void {
      const needsSignIn = getSignInRequirement(outcome);
      if (needsSignIn !== null && needsSignIn !== getServer(serverId).needsSignIn) {
        updateServer(serverId, { needsSignIn });
      }
      recordCheck(serverId, outcome.error);
      if (!outcome.error) metricsPoller.resumeServer(serverId);
    },

    async requestHostKeyTrust(server, hostKey) {
      const isTrusted = await confirmHostKey(server, hostKey);
      if (!isTrusted) return false;

      updateServer(server.id, getTrustFields(hostKey));
      clearCheck(server.id);
      return true;
    },

    requestChallengeAnswers: (server, challenge) =>
      requestSecrets({
        kind: "challenge",
        subjectName: server.name,
        isRetry: challenge.isRetry,
        challenge,
      }),
  });

  const metricsPoller = createMetricsPoller({
    connectionPool,
    hasServer: (serverId) => base.serverStore.getState().serversById.has(serverId),
    getPollSec: (serverId) => getServer(serverId).pollSec,
    onError: recordCheck,
    onResult(serverId, result) {
      metricsStores.addResult(serverId, result);
      recordCheck(serverId, null, getSampleUsageLevel(result.sample));
    },
  });

  base.addDisposer(connectionPool.disconnectAllServers);
  base.addDisposer(metricsPoller.dispose);
  return { checkStore, connectionPool, metricsPoller, metricsStores };
}
