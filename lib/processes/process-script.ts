import { BOOT_ID_COMMAND, TIMEOUT_FUNCTION } from "~/lib/health/script-fragments";
import { buildSectionedScript } from "~/lib/ssh/script-sections";

const MAX_COMMAND_LINE_BYTES = 2000;

/** After the name, it retains state, ppid, utime, stime and starttime. */
const STAT_COMMAND = `grep -aH '' [0-9]*/stat | awk -F')' '{
  if (split($NF, field, " ") < 20) print
  else print substr($0, 1, length($0) - length($NF)), field[1], field[2], field[12], field[13], field[20]
}'`;

/** Reading `cmdline` blocks while its process is stuck with its memory map locked. */
const COMMAND_LINE_COMMAND = `run_with_timeout grep -aH '' [0-9]*/cmdline | tr '\\000' ' ' | awk -F: '{
  if (size[$1] < ${MAX_COMMAND_LINE_BYTES}) print substr($0, 1, ${MAX_COMMAND_LINE_BYTES})
  size[$1] += length($0) - length($1)
}'`;

const BASELINE_SECTIONS = {
  baselineUptime: "cat uptime",
  // Some BusyBox builds accept only whole seconds.
  baselineStat: `${STAT_COMMAND}\nsleep 0.5 || sleep 1`,
};

/**
 * The number of commands does not depend on the number of processes. `grep -H` starts every line
 * with its file's path, so a newline in a name or an argument cannot start a row or a section.
 */
export function buildProcessScript(includesBaseline: boolean): string {
  const script = buildSectionedScript({
    ...(includesBaseline && BASELINE_SECTIONS),
    uptime: "cat uptime",
    stat: STAT_COMMAND,
    status: "grep -aHE '^(Uid|VmRSS):' [0-9]*/status",
    commandLines: COMMAND_LINE_COMMAND,
    users: 'cut -d: -f1,3 /etc/passwd; echo "$USER:$(id -u)"',
    bootId: BOOT_ID_COMMAND,
    shellPid: "echo $$",
  });
  return `cd /proc/ || exit\nexec 2>/dev/null\n${TIMEOUT_FUNCTION}\n${script}`;
}
