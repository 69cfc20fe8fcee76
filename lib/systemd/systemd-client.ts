import type { CommandRunner } from "~/lib/commands/command-runner";
import { runWithSudoFallback } from "~/lib/commands/run-with-sudo-fallback";
import { AppError } from "~/lib/errors/app-error";
import type { ConnectionPool, ConnectionTarget } from "~/lib/ssh/connection-pool";
import { runScript, type ScriptResult } from "~/lib/ssh/run-script";
import { parseSections } from "~/lib/ssh/script-sections";
import { parseUnitFiles, parseUnits } from "./parse-units";
import {
  buildUnitActionCommand,
  buildUnitListScript,
  buildUnitStatusScript,
  JOURNAL_ACCESS_SCRIPT,
} from "./systemd-commands";
import type { Unit, UnitAction } from "./unit";
import { parseUnitStatus } from "./unit-status";

interface SystemdClientDependencies {
  connectionPool: ConnectionPool;
  commandRunner: CommandRunner;
}

/** Without an exit status, systemctl's message decides. */
function getCheckedStdout({ stdout, stderr, exitCode }: ScriptResult): string {
  const hasFailed = exitCode === null ? /failed/i.test(stderr) : exitCode !== 0;
  if (hasFailed) throw new AppError("systemdFailed", stderr || stdout);
  return stdout;
}

export function createSystemdClient({ connectionPool, commandRunner }: SystemdClientDependencies) {
  async function readOutput(target: ConnectionTarget, script: string): Promise<string> {
    return getCheckedStdout(await runScript(connectionPool, target, script));
  }

  /**
   * Returns a function that lists one server's services, and its failed units of any type. systemd
   * unloads a stopped, disabled unit, so the first call also reads the unit files, which is slow.
   */
  function createUnitReader() {
    let unitFiles: Unit[] | undefined;

    return async function listUnits(target: ConnectionTarget): Promise<Unit[]> {
      const sections = parseSections(await readOutput(target, buildUnitListScript(!unitFiles)));
      unitFiles ??= parseUnitFiles(sections.unitFiles ?? "");
      const units = [
        ...unitFiles,
        ...parseUnits(sections.services ?? ""),
        ...parseUnits(sections.failedUnits ?? ""),
      ];
      return [...new Map(units.map((unit) => [unit.name, unit])).values()];
    };
  }

  return {
    createUnitReader,

    readStatus: (target: ConnectionTarget, unitName: string) =>
      readOutput(target, buildUnitStatusScript(unitName)).then(parseUnitStatus),

    async canReadJournal(serverId: string): Promise<boolean> {
      return (await readOutput({ serverId, isInteractive: true }, JOURNAL_ACCESS_SCRIPT)) !== "";
    },

    /** Resolves when systemd's job has finished. The command survives a disconnect. */
    async runAction(serverId: string, action: UnitAction, unitName: string): Promise<void> {
      const command = buildUnitActionCommand(action, unitName);
      getCheckedStdout(await runWithSudoFallback(commandRunner, serverId, command));
    },
  };
}
