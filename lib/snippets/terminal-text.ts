import { quoteShellArgument } from "~/lib/ssh/shell-quote";
import type { Snippet } from "./snippet";

/** A tab starts completion, `!` starts history expansion, and fish unescapes a quoted backslash. */
const ESCAPED_CHARACTER_PATTERN = /[\t!\\]/g;
/** Words without shell syntax. A `sudo` prefix would not cover a pipe, a list or a redirection. */
const SIMPLE_COMMAND_PATTERN = /^[\w ./:@=,+-]+$/;
const SUDO_SHELL = 'sudo "$SHELL" -c';

function escapeForPrintf(line: string): string {
  return line.replace(
    ESCAPED_CHARACTER_PATTERN,
    (character) => `\\0${character.charCodeAt(0).toString(8).padStart(3, "0")}`
  );
}

/**
 * Returns the snippet as one line, so that a shell runs nothing before the user presses Enter.
 * Bracketed paste cannot ensure that, because dash and BusyBox ash do not support it.
 */
export function buildTerminalText(snippet: Pick<Snippet, "command" | "usesSudo">): string {
  const command = snippet.command.trim();

  if (/[\t\r\n]/.test(command)) {
    const words = command
      .split(/\r\n?|\n/)
      .map(escapeForPrintf)
      .map(quoteShellArgument);
    return `${snippet.usesSudo ? SUDO_SHELL : "eval"} "$(printf '%b\\n' ${words.join(" ")})"`;
  }
  if (!snippet.usesSudo) return command;
  return SIMPLE_COMMAND_PATTERN.test(command)
    ? `sudo ${command}`
    : `${SUDO_SHELL} ${quoteShellArgument(command)}`;
}
