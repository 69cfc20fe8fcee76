import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { registerCleanup } from "~/test/cleanup";
import { waitUntil } from "~/test/wait-until";

export function requirePrograms(...programPaths: string[]): void {
  if (process.getuid?.() !== 0) throw new Error("the integration tests require Linux and root");

  const missingPaths = programPaths.filter((programPath) => !existsSync(programPath));
  if (missingPaths.length > 0) throw new Error(`missing prerequisite: ${missingPaths.join(", ")}`);
}

/** Runs `script` in a new mount namespace, until its stderr matches `readyPattern`. */
export async function startNamespacedDaemon(script: string, readyPattern: RegExp) {
  const daemon = spawn("unshare", ["-m", "sh", "-ec", script], {
    stdio: ["ignore", "ignore", "pipe"],
  });
  const exit = once(daemon, "exit");
  let log = "";
  daemon.stderr.on("data", (chunk) => (log += chunk));

  async function stopDaemon(): Promise<void> {
    daemon.kill();
    await exit;
    daemon.stderr.destroy();
  }

  registerCleanup(stopDaemon);
  await waitUntil(() => readyPattern.test(log) || daemon.exitCode !== null);
  if (daemon.exitCode !== null) {
    throw new Error(`the daemon exited with ${daemon.exitCode}: ${log}`);
  }
  return { getLog: () => log, stopDaemon };
}
