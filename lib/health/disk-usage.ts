import { BYTES_PER_KILOBYTE } from "~/lib/byte-units";
import type { CommandRunner } from "~/lib/commands/command-runner";
import { AppError } from "~/lib/errors/app-error";
import type { ConnectionTarget } from "~/lib/ssh/connection-pool";
import type { ScriptResult } from "~/lib/ssh/run-script";
import { quoteShellArgument } from "~/lib/ssh/shell-quote";

const MAX_ENTRY_COUNT = 200;
const NOT_FOUND_EXIT_CODE = 3;
const NO_ACCESS_EXIT_CODE = 4;
const ROW_PATTERN = /^([df]) (\d+)\t\.\/([^]*)$/;

/**
 * Retains the `limit` largest rows; `sort` would need temporary files on a disk that may be full.
 * A name holds no slash, so it cannot imitate the start of a row, and a slash stands for its newline.
 */
const LARGEST_ROWS_PROGRAM = `
function add_row(  slot, i) {
  if (count < limit) slot = ++count; else if (size > sizes[smallest]) slot = smallest; else return
  sizes[slot] = size; rows[slot] = row; smallest = 1
  for (i = 2; i <= count; i++) if (sizes[i] < sizes[smallest]) smallest = i
}
/^[0-9]+\\t\\.\\// { if (row != "") add_row(); row = $0; size = $1 + 0; next }
{ row = row "/" $0 }
END { for (i = 1; i <= count; i++) print rows[i]; print row }`;

export interface DiskUsageEntry {
  name: string;
  sizeBytes: number;
  isDirectory: boolean;
}

export interface DiskUsage {
  totalBytes: number;
  /** Largest first. */
  entries: DiskUsageEntry[];
  isTruncated: boolean;
  /** The sizes omit directories that the account cannot read. */
  isPartial: boolean;
}

interface DiskUsageOptions {
  directoryPath: string;
  usesSudo: boolean;
  signal?: AbortSignal;
}

function buildDiskUsageCommand(directoryPath: string): string {
  return `measured_path=${quoteShellArgument(directoryPath)}
ls -d -- "$measured_path" 2>&1 >/dev/null | grep 'No such file' >&2 && exit ${NOT_FOUND_EXIT_CODE}
cd -- "$measured_path" || exit ${NO_ACCESS_EXIT_CODE}
{ du -a -k -x -d 1 ./ 2>&1 >&3 | awk '/denied/ ? !denied++ : NR <= 3' >&2; } 3>&1 |
awk -v limit=${MAX_ENTRY_COUNT + 1} '${LARGEST_ROWS_PROGRAM}' |
while IFS= read -r row; do
  if [ -d "./\${row#*/}" ] && [ ! -L "./\${row#*/}" ]; then type=d; else type=f; fi
  printf '%s %s\\n' "$type" "$row"
done`;
}

function parseRow(line: string): DiskUsageEntry[] {
  const [, type, sizeKB, name] = ROW_PATTERN.exec(line) ?? [];
  if (name === undefined) return [];

  const sizeBytes = Number(sizeKB) * BYTES_PER_KILOBYTE;
  return [{ name: name.replaceAll("/", "\n"), sizeBytes, isDirectory: type === "d" }];
}

function parseDiskUsage({ stdout, stderr, exitCode }: ScriptResult): DiskUsage {
  if (exitCode === NOT_FOUND_EXIT_CODE) throw new AppError("pathNotFound", stderr);
  if (exitCode === NO_ACCESS_EXIT_CODE) throw new AppError("permissionDenied", stderr);

  const rows = stdout.split("\n").flatMap(parseRow);
  const totalRow = rows.pop();
  if (totalRow?.name !== "") throw new AppError("diskUsageFailed", stderr);

  rows.sort((first, second) => second.sizeBytes - first.sizeBytes);
  return {
    totalBytes: totalRow.sizeBytes,
    entries: rows.slice(0, MAX_ENTRY_COUNT),
    isTruncated: rows.length > MAX_ENTRY_COUNT,
    isPartial: stderr.includes("Permission denied"),
  };
}

/** Measures the entries of one directory, within its filesystem. It has no timeout. */
export async function measureDiskUsage(
  commandRunner: CommandRunner,
  target: ConnectionTarget,
  { directoryPath, ...options }: DiskUsageOptions
): Promise<DiskUsage> {
  const command = buildDiskUsageCommand(directoryPath);
  return parseDiskUsage(
    await commandRunner.collectOutput(target, { ...options, command, mode: "stop" })
  );
}
