import pLimit from "p-limit";
import type { Unsubscribe } from "~/lib/adapters";
import { createServerPoller, type PollerDependencies, type ServerPoller } from "./server-poller";

const MAX_CONCURRENT_CHECKS = 5;

interface MetricsPollerDependencies extends PollerDependencies {
  hasServer(serverId: string): boolean;
}

/** Polls each server that is on screen, while polling is enabled. */
export function createMetricsPoller(dependencies: MetricsPollerDependencies) {
  const pollers = new Map<string, ServerPoller>();
  const watcherCounts = new Map<string, number>();
  let isEnabled = false;

  /** Returns undefined for a deleted server. */
  function getPoller(serverId: string): ServerPoller | undefined {
    if (!pollers.has(serverId) && dependencies.hasServer(serverId)) {
      pollers.set(serverId, createServerPoller(dependencies, serverId));
    }
    return pollers.get(serverId);
  }

  function updateActivity(serverId: string): void {
    getPoller(serverId)?.setActive(isEnabled && (watcherCounts.get(serverId) ?? 0) > 0);
  }

  function changeWatcherCount(serverId: string, delta: number): void {
    watcherCounts.set(serverId, (watcherCounts.get(serverId) ?? 0) + delta);
    updateActivity(serverId);
  }

  return {
    /** Polls the server until the returned function is called. */
    watchServer(serverId: string): Unsubscribe {
      changeWatcherCount(serverId, 1);
      return () => changeWatcherCount(serverId, -1);
    },

    /** Enabling also ends every backoff, because the network may have changed. */
    setEnabled(value: boolean): void {
      isEnabled = value;
      for (const [serverId, poller] of pollers) {
        updateActivity(serverId);
        poller.resetSchedule();
      }
    },

    /** Polls each server once, on screen or not. */
    async checkServers(serverIds: string[]): Promise<void> {
      await pLimit(MAX_CONCURRENT_CHECKS).map(serverIds, async (serverId) => {
        if (isEnabled) await getPoller(serverId)?.pollOnce();
      });
    },

    /** Resumes polling after a login has resolved the server's error. */
    resumeServer(serverId: string): void {
      pollers.get(serverId)?.resetSchedule();
    },

    /** Discards the counters and the schedule of a server that was edited or deleted. */
    resetServer(serverId: string): void {
      pollers.get(serverId)?.dispose();
      pollers.delete(serverId);
      updateActivity(serverId);
    },

    dispose(): void {
      isEnabled = false;
      pollers.forEach((poller) => poller.dispose());
    },
  };
}
