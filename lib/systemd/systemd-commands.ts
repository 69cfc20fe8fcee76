import type { LogOptions } from "~/lib/logs/log-source";
import { buildSectionedScript } from "~/lib/ssh/script-sections";
import { quoteShellArgument } from "~/lib/ssh/shell-quote";
import type { UnitAction } from "./unit";
import { STATUS_PROPERTIES } from "./unit-status";

const LIST_UNITS_COMMAND = "systemctl list-units --plain --full --no-pager";

/** The test that `sd_booted` makes. `systemctl` can be installed where systemd does not run. */
export const SYSTEMD_TEST = "[ -d /run/systemd/system ]";
export const FAILED_UNITS_COMMAND = `${LIST_UNITS_COMMAND} --failed`;

/** Without access, `journalctl` can exit with 0, so the test is whether it prints an entry. */
export const JOURNAL_ACCESS_SCRIPT =
  'if [ "$(id -u)" = 0 ] || [ -n "$(journalctl --system --quiet --lines=1)" ]; then echo readable; fi';

export function buildUnitListScript(includesUnitFiles: boolean): string {
  return buildSectionedScript({
    services: `${LIST_UNITS_COMMAND} --all --type=service || exit`,
    failedUnits: FAILED_UNITS_COMMAND,
    ...(includesUnitFiles && {
      unitFiles: "systemctl list-unit-files --full --no-pager --type=service || :",
    }),
  });
}

export function buildUnitStatusScript(unitName: string): string {
  return `echo "CurrentTime=$(date +%s)"
TZ=UTC systemctl show --no-pager --property=${STATUS_PROPERTIES.join(",")} -- ${quoteShellArgument(unitName)}`;
}

export function buildUnitActionCommand(action: UnitAction, unitName: string): string {
  return `systemctl ${action} --no-ask-password -- ${quoteShellArgument(unitName)}`;
}

export function buildJournalCommand(unitName: string, options: LogOptions): string {
  // `--no-hostname` exists from systemd 230.
  const timestampFormat = "short-iso $(journalctl --help | grep -o -e --no-hostname)";
  const words = [
    "journalctl --no-pager --quiet --all",
    `--unit=${quoteShellArgument(unitName)}`,
    `--lines=${options.lineCount}`,
    `--output=${options.hasTimestamps ? timestampFormat : "cat"}`,
  ];
  return (options.isFollowing ? [...words, "--follow"] : words).join(" ");
}
