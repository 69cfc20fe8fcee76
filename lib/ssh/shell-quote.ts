const SAFE_ARGUMENT_PATTERN = /^[\w@%+:,./-]+$/;

/** Returns `value` as one word of a POSIX shell command. */
export function quoteShellArgument(value: string): string {
  if (value.includes("\0")) throw new RangeError("value must not contain a NUL character");
  if (SAFE_ARGUMENT_PATTERN.test(value)) return value;

  return `'${value.replaceAll("'", "'\\''")}'`;
}
