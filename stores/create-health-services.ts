import type { HealthReport } from "~/lib/health/findings";
import { HEALTH_SCRIPT, parseHealthSnapshot } from "~/lib/health/health-snapshot";
import { createVisitTracker } from "~/lib/health/visit-tracker";
import type { ConnectionTarget } from "~/lib/ssh/connection-pool";
import { runScript } from "~/lib/ssh/run-script";
import { createSystemdClient } from "~/lib/systemd/systemd-client";
import { type CommandServices, subscribeToAccountChange } from "./create-command-services";
import { createPollingGroup } from "./create-polling-group";

export function createHealthServices(services: CommandServices) {
  const { addDisposer, connectionPool, documentStorage, serverStore } = services;
  const visitTracker = createVisitTracker(documentStorage);
  addDisposer(subscribeToAccountChange(serverStore, visitTracker.deleteVisit));

  async function readHealthReport(target: ConnectionTarget): Promise<HealthReport> {
    const { stdout } = await runScript(connectionPool, target, HEALTH_SCRIPT);
    const snapshot = parseHealthSnapshot(stdout);
    // `getServer` throws for a server that was deleted during the read, so nothing is stored for it.
    const { id } = serverStore.getState().getServer(target.serverId);
    return { ...snapshot, sinceLastVisit: visitTracker.recordCounters(id, snapshot.counters) };
  }

  return {
    readHealthReport,
    pollingGroup: createPollingGroup(services),
    systemdClient: createSystemdClient(services),
  };
}
