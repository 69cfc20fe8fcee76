import { spawn } from "@lydell/node-pty";
import type { PseudoTtyInfo, ServerChannel, Session } from "ssh2";

interface PtyOptions extends Pick<PseudoTtyInfo, "cols" | "rows"> {
  cwd: string;
  env: NodeJS.ProcessEnv;
  /** Runs in place of the interactive shell. */
  command?: string;
}

/** Connects `channel` to a real bash on a real PTY. */
export function servePty(
  session: Session,
  channel: ServerChannel,
  { command, cols, rows, cwd, env }: PtyOptions
): void {
  const shellArguments = command ? ["-c", command] : ["--noprofile", "--norc"];
  const pty = spawn("bash", shellArguments, { name: "xterm-256color", cols, rows, cwd, env });
  let isRunning = true;

  pty.onData((data) => {
    if (channel.writable && !channel.write(data)) pty.pause();
  });
  pty.onExit(({ exitCode }) => {
    isRunning = false;
    channel.exit(exitCode);
    channel.end();
  });

  channel.on("drain", () => pty.resume());
  channel.on("data", (chunk: Buffer) => isRunning && pty.write(chunk.toString()));
  channel.once("close", () => isRunning && pty.kill());
  session.on(
    "window-change",
    (_accept, _reject, size) => isRunning && pty.resize(size.cols, size.rows)
  );
}
