import type { ChannelListener, ChannelResult, SshChannel } from "~/lib/ssh/ssh-client";
import { encodeUtf8 } from "~/lib/text/utf8";
import type { TerminalSize } from "./session-status";

/** Input that precedes the prompt is echoed twice, so the startup command waits for idle output. */
const STARTUP_IDLE_MS = 150;

interface RemoteShellOptions {
  openChannel(listener: ChannelListener): Promise<SshChannel>;
  /** Entered at the first prompt, so that the shell remains after it ends or fails. */
  startupCommand: string | null;
  /** Called once, before any `onData` or `onClose`. */
  onOpen(): void;
  onData(chunk: Uint8Array): void;
  onClose(result: ChannelResult): void;
  onOpenError(error: unknown): void;
}

export type RemoteShell = ReturnType<typeof startRemoteShell>;

/** One attempt to open a shell, and its channel. No callback runs after `close`. */
export function startRemoteShell(options: RemoteShellOptions) {
  let channel: SshChannel | undefined;
  let isClosed = false;
  let pendingCommand = options.startupCommand;
  let startupTimer: ReturnType<typeof setTimeout> | undefined;
  /** A channel can emit events before `openChannel` resolves. */
  const earlyEvents: (() => void)[] = [];

  function dispatchEvent(handleEvent: () => void): void {
    if (isClosed) return;
    if (channel) handleEvent();
    else earlyEvents.push(handleEvent);
  }

  function sendStartupCommand(): void {
    if (pendingCommand) void channel?.write(encodeUtf8(`${pendingCommand}\r`));
    pendingCommand = null;
  }

  function handleData(chunk: Uint8Array): void {
    if (pendingCommand) {
      clearTimeout(startupTimer);
      startupTimer = setTimeout(sendStartupCommand, STARTUP_IDLE_MS);
    }
    options.onData(chunk);
  }

  function handleOpen(openedChannel: SshChannel): void {
    if (isClosed) return void openedChannel.close();
    channel = openedChannel;
    options.onOpen();
    earlyEvents.splice(0).forEach(dispatchEvent);
  }

  function handleOpenError(error: unknown): void {
    if (!isClosed) options.onOpenError(error);
  }

  options
    .openChannel({
      onData: (chunk) => dispatchEvent(() => handleData(chunk)),
      onClose: (result) => dispatchEvent(() => options.onClose(result)),
    })
    .then(handleOpen, handleOpenError);

  return {
    write(bytes: Uint8Array): void {
      sendStartupCommand();
      void channel?.write(bytes);
    },
    resize: ({ cols, rows }: TerminalSize) => void channel?.resize(cols, rows),
    setPaused: (isPaused: boolean) => void (isPaused ? channel?.pause() : channel?.resume()),
    close(): void {
      isClosed = true;
      clearTimeout(startupTimer);
      void channel?.close();
    },
  };
}
