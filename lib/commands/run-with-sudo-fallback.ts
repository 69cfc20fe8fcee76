import type { CommandOutput, CommandRunner } from "./command-runner";

/** From `kill`, and from `systemctl` with and without polkit. */
const PERMISSION_ERROR_PATTERN =
  /not permitted|(access|permission) denied|interactive authentication|PolicyKit1/i;

/** Runs a user's change as the login account, and again with sudo if that account lacks the right. */
export async function runWithSudoFallback(
  commandRunner: CommandRunner,
  serverId: string,
  command: string
): Promise<CommandOutput> {
  const runCommand = (usesSudo: boolean) =>
    commandRunner.collectOutput(
      { serverId, isInteractive: true },
      { command, mode: "continue", usesSudo }
    );

  const output = await runCommand(false);
  const isDenied = output.exitCode !== 0 && PERMISSION_ERROR_PATTERN.test(output.stderr);
  return isDenied ? runCommand(true) : output;
}
