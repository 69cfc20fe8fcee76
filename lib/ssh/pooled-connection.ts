import { waitWithTimeout } from "~/lib/async/wait-with-timeout";
import { hasErrorCode } from "~/lib/errors/app-error";
import { type ChannelListener, SSH_TIMEOUT_MS, type SshConnection } from "./ssh-client";

/** Longer than the longest poll interval, so that polling reuses its connection. */
const IDLE_TIMEOUT_MS = 120_000;
const PROBE_TIMEOUT_MS = 4_000;

const DISCARDING_LISTENER: ChannelListener = { onData: () => {}, onClose: () => {} };

/** Opens a channel on `connection`, and calls `releaseLease` when that channel closes. */
export type ChannelOpener<Channel> = (
  connection: SshConnection,
  releaseLease: () => void
) => Promise<Channel>;

export interface Closable {
  close(): Promise<void>;
}

export type PooledConnection = ReturnType<typeof createPooledConnection>;

/**
 * Counts the users of `connection`, and closes it after `IDLE_TIMEOUT_MS` without one. A connection
 * whose login needed a one-time code (`isPersistent`) stays open.
 */
export function createPooledConnection(connection: SshConnection, isPersistent: boolean) {
  const leases = new Set<symbol>();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let hasOpenedChannel = false;
  let state: "open" | "draining" | "closed" = "open";

  function markClosed(): void {
    state = "closed";
    clearTimeout(idleTimer);
  }

  function closeConnection(): void {
    markClosed();
    void connection.close();
  }

  function scheduleIdleClose(): void {
    clearTimeout(idleTimer);
    if (leases.size > 0 || state === "closed") return;

    if (state === "draining") closeConnection();
    else if (!isPersistent) idleTimer = setTimeout(closeConnection, IDLE_TIMEOUT_MS);
  }

  /** Keeps the connection open until the returned function is called. */
  function acquireLease(): () => void {
    const lease = Symbol();
    leases.add(lease);
    clearTimeout(idleTimer);
    return () => {
      leases.delete(lease);
      scheduleIdleClose();
    };
  }

  async function openChannel<Channel extends Closable>(open: ChannelOpener<Channel>) {
    const releaseLease = acquireLease();
    const pendingChannel = open(connection, releaseLease);
    try {
      const channel = await waitWithTimeout(pendingChannel, SSH_TIMEOUT_MS);
      hasOpenedChannel = true;
      return channel;
    } catch (error) {
      releaseLease();
      // The channel can still open after the timeout.
      void Promise.allSettled([pendingChannel.then((channel) => channel.close())]);
      throw error;
    }
  }

  scheduleIdleClose();

  return {
    connection,
    acquireLease,
    openChannel,
    markClosed,
    close: closeConnection,
    isClosed: () => state === "closed",
    acceptsChannels: () => state === "open",
    /** False for an account that may open no session at all, as on some jump hosts. */
    allowsSessions: () => hasOpenedChannel || leases.size > 0,

    /** Accepts no new channel, and closes when the open ones have ended. */
    drain(): void {
      if (state === "open") state = "draining";
      scheduleIdleClose();
    },

    /** Closes the connection unless the server answers a request. A refusal is an answer. */
    async probe(): Promise<void> {
      if (state === "closed") return;
      try {
        const request = connection.exec("exit", DISCARDING_LISTENER);
        await (await waitWithTimeout(request, PROBE_TIMEOUT_MS)).close();
      } catch (error) {
        if (hasErrorCode(error, "timeout", "disconnected")) closeConnection();
      }
    },
  };
}
