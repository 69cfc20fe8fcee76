import { COMMAND_START_MARKER, STOP_REQUEST, SUDO_PROMPT_MARKER } from "~/lib/commands/supervisor";
import type { FakeChannel } from "./fake-channel";
import type { FakeSshClient } from "./fake-ssh-client";

const MARKER_LINE = `${COMMAND_START_MARKER}\n`;
const ARGUMENTS_PATTERN = /"\$exit_code"' sh (\S+) ([^]*) (stop|continue) (\d+) "\$setsid_path"/;

/** One command that the app ran through `commandRunner`. */
interface FakeCommand {
  command: string;
  mode: string;
  usesSudo: boolean;
  usesUserShell: boolean;
  /** The command's stdin. */
  input: string;
  isStopped: boolean;
  /** Drives a command whose response left it running. */
  channel: FakeChannel;
}

interface CommandOutput {
  stdout?: string | Uint8Array;
  stderr?: string;
  exitCode?: number | null;
}

/** A function that returns no output leaves the command running. */
type CommandResponse = CommandOutput | ((command: FakeCommand) => CommandOutput | undefined);

function parseScript(channel: FakeChannel) {
  const [, interpreter, quotedCommand = "", mode = "", inputLength] =
    ARGUMENTS_PATTERN.exec(channel.input) ?? [];
  const sudoOption = /setsid\); sudo (-\w)/.exec(channel.input)?.[1];
  const command: FakeCommand = {
    command: quotedCommand
      .replace(/^'|'$/g, "")
      .replaceAll("'\\''", "'")
      .replace(`echo ${COMMAND_START_MARKER}; `, ""),
    mode,
    usesSudo: sudoOption !== undefined,
    usesUserShell: interpreter !== "sh",
    input: "",
    isStopped: false,
    channel,
  };
  return { command, hasInput: inputLength !== "0", canPrompt: sudoOption === "-S" };
}

function unescapeInput(escapedInput: string): string {
  const latin1Text = escapedInput.replace(/\\0(\d{3})/g, (_, octal: string) =>
    String.fromCharCode(parseInt(octal, 8))
  );
  return Buffer.from(latin1Text, "latin1").toString();
}

/** Makes a `FakeSshClient` act as the supervisor and sudo. An unscripted command exits with 0. */
export class FakeCommands {
  /** When set, sudo asks for this password. */
  sudoPassword: string | null = null;
  readonly passwordAttempts: string[] = [];
  readonly startedCommands: FakeCommand[] = [];
  private readonly responses: [RegExp, CommandResponse][] = [];

  constructor(sshClient: FakeSshClient) {
    sshClient.addResponse(new RegExp(COMMAND_START_MARKER), (channel) => {
      this.launchCommand(channel);
      return undefined;
    });
  }

  /** Answers each command whose unquoted text matches `pattern`. The latest match applies. */
  addResponse(pattern: RegExp, response: CommandResponse): void {
    this.responses.unshift([pattern, response]);
  }

  findCommands(pattern: RegExp): FakeCommand[] {
    return this.startedCommands.filter(({ command }) => pattern.test(command));
  }

  private launchCommand(channel: FakeChannel): void {
    const { command, hasInput, canPrompt } = parseScript(channel);
    if (!command.usesSudo || this.sudoPassword === null) {
      return this.startSupervisor(command, hasInput);
    }
    if (!canPrompt) {
      channel.emitData("sudo: a password is required\n", "stderr");
      return channel.emitClose({ exitCode: 1 });
    }

    channel.onInput = (line) => {
      this.passwordAttempts.push(line.slice(0, -1));
      if (line === `${this.sudoPassword}\n`) this.startSupervisor(command, hasInput);
      else channel.emitData(`Sorry, try again.\n${SUDO_PROMPT_MARKER}`, "stderr");
    };
    channel.emitData(SUDO_PROMPT_MARKER, "stderr");
  }

  private startSupervisor(command: FakeCommand, hasInput: boolean): void {
    const { channel } = command;
    channel.onInput = (text) => {
      command.isStopped = text === STOP_REQUEST;
      if (command.isStopped) return channel.emitClose({ exitCode: 143 });
      command.input = unescapeInput(text);
      this.runCommand(command);
    };
    channel.emitData(MARKER_LINE.repeat(command.usesUserShell ? 2 : 1));
    channel.emitData(MARKER_LINE, "stderr");
    if (!hasInput) this.runCommand(command);
  }

  private runCommand(command: FakeCommand): void {
    this.startedCommands.push(command);
    const [, response = {}] =
      this.responses.find(([pattern]) => pattern.test(command.command)) ?? [];
    const output: CommandOutput | undefined =
      typeof response === "function" ? response(command) : response;
    if (!output) return;

    command.channel.emitData(output.stdout ?? "");
    command.channel.emitData(output.stderr ?? "", "stderr");
    command.channel.emitClose({ exitCode: output.exitCode === undefined ? 0 : output.exitCode });
  }
}
