import type { LogOptions } from "~/lib/logs/log-source";
import { buildInlineCommand, quoteShellArgument } from "~/lib/ssh/shell-quote";
import type { ContainerAction } from "./container";
import type { UnavailableCode } from "./docker-errors";

/** A non-interactive `PATH` can lack these: a manual install or Synology, Snap, Homebrew and QNAP. */
const CLI_DIRECTORIES = [
  "/usr/local/bin",
  "/snap/bin",
  "/opt/homebrew/bin",
  "/share/CACHEDEV1_DATA/.qpkg/container-station/bin",
];

const CLI_LOOKUP_SCRIPT = [
  `PATH="$PATH:${CLI_DIRECTORIES.join(":")}"`,
  "if command -v docker >/dev/null; then :",
  'elif command -v podman >/dev/null; then docker() { podman "$@"; }',
  'else echo "docker: command not found" >&2; exit 127; fi',
].join("; ");

const JSON_FORMAT = '--format "{{json .}}"';

/** Without `--size=false`, the format makes the daemon measure every container's files. */
export const LIST_COMMAND = `docker ps -a --size=false ${JSON_FORMAT}`;
export const STATS_COMMAND = `docker stats --no-stream ${JSON_FORMAT}`;
export const IMAGES_COMMAND = `docker images ${JSON_FORMAT}`;

const ACTION_ARGUMENTS: Record<ContainerAction, string[]> = {
  start: ["start"],
  stop: ["stop"],
  restart: ["restart"],
  resume: ["unpause"],
  remove: ["rm"],
  forceRemove: ["rm", "-f"],
};

/** Returns a script in which `docker` is the host's Docker or Podman CLI. */
export function addCliLookup(command: string): string {
  return `${CLI_LOOKUP_SCRIPT}; ${command}`;
}

/** Quotes every argument. `--` keeps an operand from being read as an option. */
export function buildDockerCommand(leadingArguments: string[], operands: string[]): string {
  return ["docker", ...leadingArguments, "--", ...operands].map(quoteShellArgument).join(" ");
}

export function buildActionCommand(action: ContainerAction, containerIds: string[]): string {
  return buildDockerCommand(ACTION_ARGUMENTS[action], containerIds);
}

export function buildInspectCommand(containerIds: string[]): string {
  return buildDockerCommand(["inspect", "--type", "container"], containerIds);
}

export function buildLogsCommand(containerId: string, options: LogOptions): string {
  const logsArguments = [
    "logs",
    "--tail",
    String(options.lineCount),
    ...(options.isFollowing ? ["-f"] : []),
    ...(options.hasTimestamps ? ["--timestamps"] : []),
  ];
  return `${buildDockerCommand(logsArguments, [containerId])} 2>&1`;
}

/** Returns the command for a PTY. Any login shell can parse it, and sudo prompts on the terminal. */
export function buildShellCommand(containerId: string, usesSudo: boolean): string {
  const execCommand = buildDockerCommand(["exec", "-it"], [containerId]);
  const script = `${execCommand} sh -c "command -v bash >/dev/null && exec bash || exec sh"`;
  return `${usesSudo ? "sudo " : ""}${buildInlineCommand(addCliLookup(script))}`;
}

/** Returns the command with which the user can make Docker available. */
export function buildRemedyCommand(code: UnavailableCode, username: string): string {
  switch (code) {
    case "dockerMissing":
      return "curl -fsSL https://get.docker.com | sudo sh";
    case "dockerPermissionDenied":
      return `sudo usermod -aG docker ${quoteShellArgument(username)}`;
    case "dockerDaemonStopped":
      return "sudo systemctl start docker";
  }
}
