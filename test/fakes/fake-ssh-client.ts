import { AppError, type ErrorCode } from "~/lib/errors/app-error";
import { START_MARKER } from "~/lib/ssh/run-script";
import type {
  ChannelListener,
  ConnectOptions,
  HostKey,
  SshClient,
  SshConnection,
} from "~/lib/ssh/ssh-client";
import { encodeUtf8 } from "~/lib/text/utf8";
import { buildPollOutput } from "~/test/fixtures/poll-output";
import { FakeChannel } from "./fake-channel";
import { createFakeFileSystem } from "./fake-file-system";

export const FAKE_HOST_KEY: HostKey = {
  type: "ssh-ed25519",
  fingerprint: "SHA256:Vn3kP0cT7yLw1eXq9sJd4uHb6mZa2fRg8oCi5tYxKQE",
};

/** Matches the script of a metrics poll. */
export const POLL_SCRIPT_PATTERN = /\/proc\/loadavg/;

interface ScriptedOutput {
  stdout?: string;
  stderr?: string;
  exitCode?: number | null;
}

/** A function that returns no output leaves the channel open, for the test to drive. */
type ScriptedResponse = ScriptedOutput | ((channel: FakeChannel) => ScriptedOutput | undefined);

/** Replays scripted output. Without a script, it answers polls as a healthy Linux host. */
export class FakeSshClient implements SshClient {
  hostKey = FAKE_HOST_KEY;
  /** The failure of a connection, by host. "stalled" never answers. */
  readonly connectFailures = new Map<string, ErrorCode | "stalled">();
  /** When set, a login must answer one challenge with this code. */
  oneTimeCode: string | null = null;
  /** The files that every SFTP session sees. */
  readonly fileSystem = createFakeFileSystem();
  readonly connectAttempts: ConnectOptions[] = [];
  readonly execChannels: FakeChannel[] = [];
  readonly shellChannels: FakeChannel[] = [];
  readonly openConnections = new Set<SshConnection>();
  private readonly responses: [RegExp, ScriptedResponse][] = [];
  private pollCount = 0;

  constructor() {
    this.addResponse(POLL_SCRIPT_PATTERN, () => ({ stdout: buildPollOutput(++this.pollCount) }));
  }

  /** Answers each script that matches `pattern`. The latest matching response applies. */
  addResponse(pattern: RegExp, response: ScriptedResponse): void {
    this.responses.unshift([pattern, response]);
  }

  /** Ends every connection, as a network failure does. */
  dropConnections(): void {
    this.openConnections.forEach((connection) => connection.close());
  }

  async connect(options: ConnectOptions): Promise<SshConnection> {
    this.connectAttempts.push(options);
    const failure = this.connectFailures.get(options.host);
    if (failure === "stalled") return new Promise(() => {});
    if (failure) throw new AppError(failure, `scripted failure for ${options.host}`);

    if (!(await options.verifyHostKey(this.hostKey))) {
      throw new AppError("hostKeyUntrusted", `host key ${this.hostKey.fingerprint} is not trusted`);
    }
    await this.requireOneTimeCode(options, false);
    return this.createConnection(options);
  }

  private async requireOneTimeCode(options: ConnectOptions, isRetry: boolean): Promise<void> {
    if (this.oneTimeCode === null) return;

    const answers = await options.answerChallenge({
      instructions: "",
      prompts: ["Code:"],
      isRetry,
    });
    if (!answers) throw new AppError("signInRequired", "the login challenge was not answered");
    if (answers[0] !== this.oneTimeCode) await this.requireOneTimeCode(options, true);
  }

  private answerScript(channel: FakeChannel, script: string): void {
    channel.onInput = undefined;
    if (script.includes(START_MARKER)) channel.emitData(`${START_MARKER}\n`);

    const [, response = {}] = this.responses.find(([pattern]) => pattern.test(script)) ?? [];
    const output: ScriptedOutput | undefined =
      typeof response === "function" ? response(channel) : response;
    if (!output) return;

    const { stdout = "", stderr = "", exitCode = 0 } = output;
    channel.emitData(stdout);
    channel.emitData(stderr, "stderr");
    channel.emitClose({ exitCode });
  }

  private createConnection(options: ConnectOptions): SshConnection {
    const channels: FakeChannel[] = [];

    const openChannel = (listener: ChannelListener, channelLog: FakeChannel[]) => {
      if (!this.openConnections.has(connection)) {
        throw new AppError("disconnected", "the connection is closed");
      }
      const channel = new FakeChannel(listener);
      channels.push(channel);
      channelLog.push(channel);
      return channel;
    };

    const connection: SshConnection = {
      id: this.connectAttempts.length,
      exec: async (command, listener) => {
        const channel = openChannel(listener, this.execChannels);
        channel.onInput = (script) => this.answerScript(channel, script);
        // An inline script arrives in the request, not on stdin.
        if (command.includes(START_MARKER)) void channel.write(encodeUtf8(command));
        return channel;
      },
      openShell: async (shellOptions, listener) =>
        Object.assign(openChannel(listener, this.shellChannels), { shellOptions }),
      openSftp: async (onClose) => {
        const channel = openChannel({ onData() {}, onClose }, []);
        return { ...this.fileSystem.operations, close: () => channel.close() };
      },
      close: async () => {
        if (!this.openConnections.delete(connection)) return;
        options.onClose();
        channels.forEach((channel) => channel.emitClose({ isDisconnected: true }));
      },
    };
    this.openConnections.add(connection);
    return connection;
  }
}
