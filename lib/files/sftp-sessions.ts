import { hasErrorCode } from "~/lib/errors/app-error";
import type { ConnectionPool, ConnectionTarget } from "~/lib/ssh/connection-pool";
import type { SftpSession } from "~/lib/ssh/sftp-session";

/** An unused session closes after this time, which lets the pool close the connection. */
const IDLE_TIMEOUT_MS = 60_000;

interface SharedSession {
  session: Promise<SftpSession>;
  userCount: number;
  idleTimer?: ReturnType<typeof setTimeout>;
}

export type SftpSessions = ReturnType<typeof createSftpSessions>;

/** Shares one SFTP session for each server, and opens it again after a disconnect. */
export function createSftpSessions(connectionPool: ConnectionPool) {
  const sharedSessions = new Map<string, SharedSession>();
  const leftoverPathsByServerId = new Map<string, string[]>();

  function addLeftoverPaths(serverId: string, paths: string[]): void {
    leftoverPathsByServerId.set(
      serverId,
      paths.concat(leftoverPathsByServerId.get(serverId) ?? [])
    );
  }

  function removeLeftoverFiles(serverId: string, session: SftpSession): void {
    const leftoverPaths = leftoverPathsByServerId.get(serverId) ?? [];
    leftoverPathsByServerId.delete(serverId);
    void Promise.allSettled(leftoverPaths.map((path) => session.remove(path)));
  }

  function removeSession(serverId: string, shared: SharedSession): void {
    clearTimeout(shared.idleTimer);
    if (sharedSessions.get(serverId) === shared) sharedSessions.delete(serverId);
  }

  function openSession(target: ConnectionTarget): SharedSession {
    const handleEnd = () => removeSession(target.serverId, shared);
    const session = connectionPool.openChannel(target, (connection, releaseLease) =>
      connection.openSftp(() => {
        releaseLease();
        handleEnd();
      })
    );
    session.then((openedSession) => removeLeftoverFiles(target.serverId, openedSession), handleEnd);

    const shared: SharedSession = { session, userCount: 0 };
    sharedSessions.set(target.serverId, shared);
    return shared;
  }

  function scheduleIdleClose(serverId: string, shared: SharedSession): void {
    if (shared.userCount > 0 || sharedSessions.get(serverId) !== shared) return;

    shared.idleTimer = setTimeout(() => {
      removeSession(serverId, shared);
      void shared.session.then((session) => session.close());
    }, IDLE_TIMEOUT_MS);
  }

  return {
    /** The next session removes each temporary file of an `operation` that a disconnect ends. */
    async runWithSession<Result>(
      target: ConnectionTarget,
      operation: (sftp: SftpSession, onTemporaryPath: (path: string) => void) => Promise<Result>
    ): Promise<Result> {
      const shared = sharedSessions.get(target.serverId) ?? openSession(target);
      clearTimeout(shared.idleTimer);
      shared.userCount += 1;
      const temporaryPaths: string[] = [];
      try {
        return await operation(await shared.session, (path) => temporaryPaths.push(path));
      } catch (error) {
        if (hasErrorCode(error, "disconnected")) addLeftoverPaths(target.serverId, temporaryPaths);
        throw error;
      } finally {
        shared.userCount -= 1;
        scheduleIdleClose(target.serverId, shared);
      }
    },
  };
}
