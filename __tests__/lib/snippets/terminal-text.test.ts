import { execFileSync } from "node:child_process";
import { buildTerminalText } from "~/lib/snippets/terminal-text";

const SCRIPTS = [
  "echo one\necho two\n",
  '# a comment\nfor name in a b; do\n\techo "$name"\ndone',
  "cat <<'END'\nit's \\n $HOME \"!1\" %s )\n\n\t2\nEND",
  "echo one \\\n  two",
];

function runInShell(script) {
  return execFileSync("sh", ["-c", script]).toString();
}

it("removes a trailing newline", () => {
  expect(buildTerminalText({ command: "df -h | sort\n", usesSudo: false })).toBe("df -h | sort");
});

describe.each(SCRIPTS)("the script %j", (command) => {
  const terminalText = buildTerminalText({ command, usesSudo: false });

  it("has no control character", () => {
    expect(terminalText).toMatch(/^[ -~]+$/);
  });

  it("prints the same as the original", () => {
    expect(runInShell(terminalText)).toBe(runInShell(command));
  });
});

it.each([
  ["systemctl restart nginx", "sudo systemctl restart nginx"],
  ["id; id", `sudo "$SHELL" -c 'id; id'`],
  ["id\nid", `sudo "$SHELL" -c "$(printf '%b\\n' id id)"`],
])("applies sudo to all of %j", (command, expected) => {
  expect(buildTerminalText({ command, usesSudo: true })).toBe(expected);
});
