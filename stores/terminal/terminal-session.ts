import { createStore } from "zustand/vanilla";
import { convertToAppError } from "~/lib/errors/app-error";
import type { ChannelResult } from "~/lib/ssh/ssh-client";
import { buildShellMarker } from "~/lib/terminal/escape-sequences";
import { type RemoteShell, startRemoteShell } from "~/lib/terminal/remote-shell";
import { createSessionOutput } from "~/lib/terminal/session-output";
import {
  applyConnectFailure,
  RECONNECT_DELAYS_MS,
  type SessionStatus,
  type TerminalSize,
} from "~/lib/terminal/session-status";
import { encodeUtf8 } from "~/lib/text/utf8";
import type { CoreServices } from "~/stores/create-connection-services";

/** Applies until a view reports its size. Output for a narrow terminal is also correct in a wider one. */
const INITIAL_SIZE: TerminalSize = { cols: 38, rows: 24 };
const NO_OUTCOME = { retries: 0, error: null, exitCode: null };

export interface TerminalRequest {
  serverId: string;
  /** Runs on the PTY in place of the login shell and the server's startup command. */
  command?: string;
  /** Replaces the server's name on the session's tab. */
  title?: string;
}

export type TerminalSession = ReturnType<typeof startTerminalSession>;

/** Opens a shell, and replaces it when the connection is lost. */
export function startTerminalSession(
  core: CoreServices,
  request: TerminalRequest,
  ordinal: number
) {
  const { appStatusStore, connectionPool, i18n, serverStore } = core;
  const { serverId, command } = request;
  const statusStore = createStore<SessionStatus>(() => ({
    state: "connecting",
    hasOpened: false,
    isOpening: true,
    ...NO_OUTCOME,
    ...INITIAL_SIZE,
  }));
  const { getState: getStatus, setState: setStatus } = statusStore;
  const output = createSessionOutput((isPaused) => shell?.setPaused(isPaused));
  let shell: RemoteShell | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function closeShell(): void {
    clearTimeout(retryTimer);
    shell?.close();
    shell = null;
  }

  function openShell(isInteractive: boolean): void {
    closeShell();
    setStatus({ isOpening: true });
    const { cols, rows } = getStatus();
    const { startupCommand } = serverStore.getState().getServer(serverId);

    shell = startRemoteShell({
      openChannel: (listener) =>
        connectionPool.openShell({ serverId, isInteractive }, { cols, rows, command }, listener),
      startupCommand: command ? null : startupCommand,
      onOpen: handleOpen,
      onData: output.appendOutput,
      onClose: handleClose,
      onOpenError(error) {
        closeShell();
        setStatus({
          ...applyConnectFailure(getStatus(), convertToAppError(error)),
          isOpening: false,
        });
        scheduleRetry();
      },
    });
  }

  function handleOpen(): void {
    if (getStatus().hasOpened) {
      output.appendOutput(encodeUtf8(buildShellMarker(i18n.t("terminal.newShell"))));
    }
    shell?.resize(getStatus());
    shell?.setPaused(output.isPaused());
    setStatus({ state: "open", hasOpened: true, isOpening: false, ...NO_OUTCOME });
  }

  function handleClose({ exitCode, isDisconnected }: ChannelResult): void {
    closeShell();
    setStatus({ state: isDisconnected ? "reconnecting" : "closed", exitCode });
    scheduleRetry();
  }

  /** The OS blocks sockets in the background, so retries wait for the foreground. */
  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    const { state, retries } = getStatus();
    if (state !== "reconnecting" || shell || !appStatusStore.getState().isForeground) return;
    retryTimer = setTimeout(() => openShell(false), RECONNECT_DELAYS_MS[retries]);
  }

  /** Refuses input until the server answers, because TCP would deliver it late. */
  async function verifyShell(): Promise<void> {
    if (getStatus().state !== "open") return;
    const probedShell = shell;
    const wasConnected = connectionPool.isConnected(serverId);

    setStatus({ state: "reconnecting" });
    await connectionPool.probeServer(serverId);
    const hasProbeFailed = wasConnected && !connectionPool.isConnected(serverId);
    if (shell === probedShell && !hasProbeFailed) setStatus({ state: "open" });
  }

  openShell(true);
  const unsubscribe = appStatusStore.subscribe((appStatus, previousStatus) => {
    if (appStatus.isForeground !== previousStatus.isForeground) scheduleRetry();
    if (previousStatus.hasNetwork && !appStatus.hasNetwork) void verifyShell();
  });

  return {
    ...request,
    id: crypto.randomUUID(),
    /** Counts from 1 among the sessions of one server that have the same title. */
    ordinal,
    statusStore,
    output,

    /** Discards `bytes` unless the shell is open and the app is unlocked. */
    writeInput(bytes: Uint8Array): void {
      if (getStatus().state === "open" && !appStatusStore.getState().isLocked) shell?.write(bytes);
    },

    resize({ cols, rows }: TerminalSize): void {
      if (cols === getStatus().cols && rows === getStatus().rows) return;
      setStatus({ cols, rows });
      shell?.resize({ cols, rows });
    },

    /** Opens a new shell at once, as a user's action that may open prompts. */
    reconnect(): void {
      const { state } = getStatus();
      if (state === "open" || state === "connecting") return;
      if (state !== "reconnecting") setStatus({ state: "connecting", ...NO_OUTCOME });
      openShell(true);
    },

    dispose(): void {
      unsubscribe();
      closeShell();
    },
  };
}
