import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { buildSupervisedScript } from "~/lib/commands/supervisor";
import { createTemporaryDirectory } from "~/test/temporary-directory";

it("runs the command when stderr closes before its start marker", async () => {
  const directoryPath = createTemporaryDirectory();
  const { script } = buildSupervisedScript({ command: "touch finished", mode: "continue" }, false);
  const shell = spawn("sh", { cwd: directoryPath });
  await once(shell.stderr.destroy(), "close");

  shell.stdin.write(script);
  await once(shell, "exit");

  expect(existsSync(`${directoryPath}/finished`)).toBe(true);
});
