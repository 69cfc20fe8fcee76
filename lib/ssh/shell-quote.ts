const SAFE_ARGUMENT_PATTERN = /^[\w@%+:,./-]+$/;
/** Inside single quotes, fish interprets a backslash, and tcsh `!` and a newline. */
const LOGIN_SHELL_SPECIAL_PATTERN = /['\\!\n\0]/;

/** Returns `value` as one word of a POSIX shell command. */
export function quoteShellArgument(value: string): string {
  if (value.includes("\0")) throw new RangeError("value must not contain a NUL character");
  if (SAFE_ARGUMENT_PATTERN.test(value)) return value;

  return `'${value.replaceAll("'", "'\\''")}'`;
}

/** Returns a command that runs `script` in `sh` under any login shell. It is for fixed scripts only. */
export function buildInlineCommand(script: string): string {
  if (LOGIN_SHELL_SPECIAL_PATTERN.test(script)) {
    throw new RangeError(`script must not match ${LOGIN_SHELL_SPECIAL_PATTERN}: ${script}`);
  }
  return `sh -c '${script}'`;
}
