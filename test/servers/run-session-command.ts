import { spawn, type SpawnOptions } from "node:child_process";
import type { Readable } from "node:stream";
import type { ServerChannel } from "ssh2";

/** Runs an `exec` request in a real `sh`. `stdin` replaces the channel as the command's input. */
export function runSessionCommand(
  channel: ServerChannel,
  command: string,
  options: Pick<SpawnOptions, "cwd" | "env"> = {},
  stdin: Readable = channel
): void {
  const child = spawn("/bin/sh", ["-c", command], { ...options, detached: true });

  stdin.pipe(child.stdin).on("error", () => stdin.resume());
  child.stdout.pipe(channel, { end: false });
  child.stderr.pipe(channel.stderr, { end: false });
  channel.on("error", () => child.stdin.end());

  child.once("close", (exitCode) => {
    channel.exit(exitCode ?? 255);
    channel.end();
  });
  // As with sshd, closing the channel closes the pipes and sends no signal.
  channel.once("close", () => child.stdio.forEach((pipe) => pipe?.destroy()));
}
