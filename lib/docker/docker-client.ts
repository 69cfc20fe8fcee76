import { type CommandRunner, createDisconnectError } from "~/lib/commands/command-runner";
import { AppError } from "~/lib/errors/app-error";
import { createLogBuffer } from "~/lib/logs/log-buffer";
import type { LogSource } from "~/lib/logs/log-source";
import type { ConnectionPool, ConnectionTarget } from "~/lib/ssh/connection-pool";
import { runScript, type ScriptResult } from "~/lib/ssh/run-script";
import { SSH_TIMEOUT_MS } from "~/lib/ssh/ssh-client";
import type { ContainerAction } from "./container";
import { buildCreateCommand, type ContainerDraft } from "./container-draft";
import {
  addCliLookup,
  buildActionCommand,
  buildInspectCommand,
  buildLogsCommand,
  IMAGES_COMMAND,
  LIST_COMMAND,
  STATS_COMMAND,
} from "./docker-commands";
import { parseDockerError } from "./docker-errors";
import { parseImageNames } from "./images";
import { parseContainers } from "./parse-containers";
import { parseInspections } from "./parse-inspection";
import { parseStats } from "./parse-stats";

const STATS_TIMEOUT_MS = 30_000;
const LOG_TAIL_OPTIONS = { lineCount: 6, isFollowing: false, hasTimestamps: true };
const MAX_RETAINED_OUTPUT_LENGTH = 4_000;

interface DockerClientDependencies {
  connectionPool: ConnectionPool;
  commandRunner: CommandRunner;
  usesSudo(serverId: string): boolean;
}

interface CreateOptions {
  signal?: AbortSignal;
  onOutput?(text: string): void;
}

export type DockerClient = ReturnType<typeof createDockerClient>;

/** Without an exit status, only output that is entirely on stderr counts as a failure. */
function getCheckedStdout({ stdout, stderr, exitCode }: ScriptResult): string {
  const hasFailed =
    exitCode === null ? !stdout && /error|connect|not found/i.test(stderr) : exitCode !== 0;
  if (hasFailed) throw parseDockerError(stderr || stdout);
  return stdout;
}

export function createContainerLogSource(
  serverId: string,
  containerId: string,
  usesSudo: boolean
): LogSource {
  return {
    serverId,
    usesSudo,
    buildCommand: (options) => addCliLookup(buildLogsCommand(containerId, options)),
    parseFailure: parseDockerError,
  };
}

/** Runs each Docker command once, and parses its output. */
export function createDockerClient({
  connectionPool,
  commandRunner,
  usesSudo,
}: DockerClientDependencies) {
  function buildRequest(
    { serverId }: ConnectionTarget,
    command: string,
    mode: "stop" | "continue"
  ) {
    return { command: addCliLookup(command), mode, usesSudo: usesSudo(serverId) };
  }

  async function readOutput(
    target: ConnectionTarget,
    command: string,
    options: { timeoutMs?: number; signal?: AbortSignal } = {}
  ): Promise<string> {
    const request = {
      ...buildRequest(target, command, "stop"),
      timeoutMs: SSH_TIMEOUT_MS,
      ...options,
    };
    return getCheckedStdout(await commandRunner.collectOutput(target, request));
  }

  /** The list is what the user waits for, so it takes the path with the fewest round trips. */
  async function readListOutput(target: ConnectionTarget): Promise<string> {
    if (usesSudo(target.serverId)) return readOutput(target, LIST_COMMAND);

    const script = addCliLookup(LIST_COMMAND);
    return getCheckedStdout(await runScript(connectionPool, target, script, { isInline: true }));
  }

  /** It has no timeout, and the command survives a disconnect. */
  async function runAction(
    target: ConnectionTarget,
    action: ContainerAction,
    containerIds: string[]
  ) {
    const request = buildRequest(target, buildActionCommand(action, containerIds), "continue");
    getCheckedStdout(await commandRunner.collectOutput(target, request));
  }

  async function createContainer(
    target: ConnectionTarget,
    draft: ContainerDraft,
    { signal, onOutput }: CreateOptions = {}
  ): Promise<void> {
    const output = { stdout: "", stderr: "" };
    const outcome = await commandRunner.streamOutput(target, {
      ...buildRequest(target, buildCreateCommand(draft), "continue"),
      signal,
      onOutput(text, stream) {
        output[stream] = (output[stream] + text).slice(-MAX_RETAINED_OUTPUT_LENGTH);
        onOutput?.(text);
      },
    });
    if (outcome.status === "stopped") throw new AppError("cancelled", "docker was stopped");
    if (outcome.status === "disconnected") throw createDisconnectError("continue");

    // A container that was created but did not start would take the name from the next attempt.
    const createdId = /^[0-9a-f]{64}$/m.exec(output.stdout)?.[0];
    if (outcome.exitCode && createdId) {
      await Promise.allSettled([runAction(target, "remove", [createdId])]);
    }
    getCheckedStdout({ ...output, exitCode: outcome.exitCode });
  }

  return {
    runAction,
    createContainer,
    listContainers: (target: ConnectionTarget) => readListOutput(target).then(parseContainers),
    listImages: (target: ConnectionTarget) =>
      readOutput(target, IMAGES_COMMAND).then(parseImageNames),

    readStats: (target: ConnectionTarget, signal?: AbortSignal) =>
      readOutput(target, STATS_COMMAND, { timeoutMs: STATS_TIMEOUT_MS, signal }).then(parseStats),

    inspectContainers: (target: ConnectionTarget, containerIds: string[]) =>
      readOutput(target, buildInspectCommand(containerIds)).then(parseInspections),

    async readLogTail(target: ConnectionTarget, containerId: string) {
      const buffer = createLogBuffer(LOG_TAIL_OPTIONS.hasTimestamps);
      buffer.appendText(await readOutput(target, buildLogsCommand(containerId, LOG_TAIL_OPTIONS)));
      return buffer.getLines();
    },
  };
}
