import { AppError, type ErrorCode } from "~/lib/errors/app-error";
import type { ScriptResult } from "~/lib/ssh/run-script";
import { quoteShellArgument } from "~/lib/ssh/shell-quote";

const ERROR_PATTERNS: [RegExp, ErrorCode][] = [
  [/^Unexpected size$/m, "fileChanged"],
  [/^Not a regular file$/m, "notRegularFile"],
  [/(No space left on device|quota exceeded)$/im, "diskFull"],
  [/(Permission denied|Operation not permitted)$/m, "permissionDenied"],
  [/No such file or directory$/m, "pathNotFound"],
];

/** `path` is absolute. `ls` reports why a path cannot be reached, and opens nothing. */
function buildFileCheck(path: string): string {
  return `path=${quoteShellArgument(path)}
ls -dL "$path" >/dev/null || exit 1
[ -f "$path" ] || { echo "Not a regular file" >&2; exit 1; }`;
}

export function buildReadScript(path: string, maxByteCount: number): string {
  return `${buildFileCheck(path)}\nhead -c ${maxByteCount} "$path"`;
}

/**
 * Backs the file up, then rewrites it from stdin. Unlike a rename, this keeps the inode, and with it
 * the owner, ACLs, hard links and bind mounts. A write clears only the setuid and setgid bits.
 * The script prints the backup's path if a restore fails.
 */
export function buildWriteScript(path: string, expectedSize: number): string {
  return `${buildFileCheck(path)}
true >>"$path" || exit 1
for directory in /var/tmp /tmp "$HOME"; do
  backup_path=$(mktemp "$directory/hostglass-backup.XXXXXX") && cat "$path" >"$backup_path" && break
  rm -f "$backup_path"; backup_path=
done
[ -n "$backup_path" ] || exit 1
setid_classes=$([ -u "$path" ] && echo u)$([ -g "$path" ] && echo g)
exit_code=1
if [ $(wc -c <"$backup_path") -ne ${expectedSize} ]; then echo "Unexpected size" >&2
elif cat >"$path"; then exit_code=0
elif ! cat "$backup_path" >"$path"; then echo "$backup_path"; exit 1
fi
[ -z "$setid_classes" ] || chmod "$setid_classes+s" "$path"
rm -f "$backup_path"
exit $exit_code`;
}

/** Throws the failure of a read or write script. Without an exit code, stderr decides. */
export function assertScriptSuccess({ exitCode, stderr }: ScriptResult): void {
  if (exitCode === 0 || (exitCode === null && stderr === "")) return;

  const [, code = "sftpFailure"] = ERROR_PATTERNS.find(([pattern]) => pattern.test(stderr)) ?? [];
  throw new AppError(code, stderr);
}

export function assertWriteSuccess(result: ScriptResult): void {
  const backupPath = result.stdout.trim();
  if (backupPath) throw new AppError("restoreFailed", result.stderr, { values: { backupPath } });
  assertScriptSuccess(result);
}
