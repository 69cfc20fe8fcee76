import type { SftpSession } from "./sftp-session";

/**
 * The app's view of an SSH library. Every call is asynchronous, every object is plain, and data is
 * `Uint8Array`, so that an implementation can run in another process. Failures are `AppError`s.
 */
export interface SshClient {
  connect(options: ConnectOptions): Promise<SshConnection>;
}

/** Time limit of a connect or a poll. Time spent waiting for the user does not count. */
export const SSH_TIMEOUT_MS = 10_000;

export interface HostKey {
  /** The key's format name, such as `ssh-ed25519`. */
  type: string;
  /** `SHA256:` and the unpadded base64 digest, as `ssh-keygen -l` prints it. */
  fingerprint: string;
}

/** `privateKey` is unencrypted, in OpenSSH or traditional PEM format. */
export type SshCredentials =
  { type: "password"; password: string } | { type: "key"; privateKey: string };

/** Login prompts that the stored credentials cannot answer, such as a one-time code. */
export interface AuthChallenge {
  instructions: string;
  prompts: string[];
  /** The server rejected the previous answers. */
  isRetry: boolean;
}

export interface ConnectOptions {
  host: string;
  port: number;
  username: string;
  credentials: SshCredentials;
  /** The host key type to request first. */
  preferredHostKeyType: string | null;
  /** The `id` of the open connection through which to reach `host`. */
  jumpConnectionId: number | null;
  /** No credential is sent until this resolves to true. False fails with `hostKeyUntrusted`. */
  verifyHostKey(hostKey: HostKey): Promise<boolean>;
  /** Resolves to one answer for each prompt. Null fails with `signInRequired`. */
  answerChallenge(challenge: AuthChallenge): Promise<string[] | null>;
  /** Called once when an established connection ends, before its channels report the end. */
  onClose(): void;
}

export interface ChannelResult {
  /** Null when the server sent no exit status. */
  exitCode: number | null;
  /** The connection ended before the command did. */
  isDisconnected: boolean;
}

export interface ChannelListener {
  onData(chunk: Uint8Array, stream: "stdout" | "stderr"): void;
  /** Called once, after the last chunk. */
  onClose(result: ChannelResult): void;
}

/** Every method does nothing once the channel has closed. */
export interface SshChannel {
  /** Resolves when the server's window has accepted `data`. */
  write(data: Uint8Array): Promise<void>;
  /** Sends EOF on stdin. */
  end(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Applies only to a channel from `openShell`. */
  resize(cols: number, rows: number): Promise<void>;
  close(): Promise<void>;
}

export interface ShellOptions {
  cols: number;
  rows: number;
  /** Runs on the PTY in place of the login shell. */
  command?: string;
}

/** Opening a channel fails with `channelRefused` at the server's session limit. */
export interface SshConnection {
  id: number;
  exec(command: string, listener: ChannelListener): Promise<SshChannel>;
  openShell(options: ShellOptions, listener: ChannelListener): Promise<SshChannel>;
  /** `onClose` is called once, when the session ends for any reason. */
  openSftp(onClose: () => void): Promise<SftpSession>;
  close(): Promise<void>;
}
