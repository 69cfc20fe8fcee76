import type { CommandRunner } from "~/lib/commands/command-runner";
import { runWithSudoFallback } from "~/lib/commands/run-with-sudo-fallback";
import { AppError } from "~/lib/errors/app-error";
import { BOOT_ID_COMMAND } from "~/lib/health/script-fragments";
import { quoteShellArgument } from "~/lib/ssh/shell-quote";
import type { ProcessIdentity } from "./parse-processes";

export type ProcessSignal = "TERM" | "KILL";

/** The identity check is part of the command, so it runs after any sudo prompt. */
function buildSignalCommand(
  { pid, startTicks, bootId }: ProcessIdentity,
  signal: ProcessSignal
): string {
  return `stat=$(cat /proc/${pid}/stat 2>/dev/null)
set -- \${stat##*) }
if [ "\${20} $(${BOOT_ID_COMMAND} 2>/dev/null)" != ${quoteShellArgument(`${startTicks} ${bootId}`)} ]; then
  echo "No such process: pid ${pid} with start time ${startTicks}" >&2
  exit 1
fi
kill -s ${signal} ${pid}`;
}

/** Fails with `processNotFound` when the process has exited, even if another one has its pid. */
export async function signalProcess(
  commandRunner: CommandRunner,
  serverId: string,
  identity: ProcessIdentity,
  signal: ProcessSignal
): Promise<void> {
  const command = buildSignalCommand(identity, signal);
  const { exitCode, stderr } = await runWithSudoFallback(commandRunner, serverId, command);
  if (stderr.includes("No such process")) throw new AppError("processNotFound", stderr);
  const hasFailed = exitCode === null ? stderr !== "" : exitCode !== 0;
  if (hasFailed) throw new AppError("signalFailed", stderr);
}
