import { Transform } from "node:stream";
import type { PseudoTtyInfo, Session } from "ssh2";
import { runSessionCommand } from "~/test/servers/run-session-command";
import type { DemoHost } from "./host-profiles";
import { servePty } from "./serve-pty";
import { serveSftp } from "./serve-sftp";
import { createSimulatedHost } from "./simulated-host";

/** The app sends its script as the first chunk of stdin. Later chunks are data, and pass unchanged. */
function createScriptFilter(rewriteScript: (script: string) => string): Transform {
  let isFirstChunk = true;
  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      const output = isFirstChunk
        ? Buffer.from(rewriteScript(chunk.toString("latin1")), "latin1")
        : chunk;
      isFirstChunk = false;
      callback(null, output);
    },
  });
}

/** Returns the session handler of one demo host. Commands run as the developer. */
export function createSessionHandler(
  host: DemoHost,
  homeDirectory: string
): (session: Session) => void {
  const simulation = host.profile && createSimulatedHost(host, host.profile);
  const processOptions = {
    cwd: homeDirectory,
    env: {
      NODE_ENV: process.env.NODE_ENV,
      HOME: homeDirectory,
      PATH: process.env.PATH,
      LANG: process.env.LANG ?? "C.UTF-8",
      SHELL: "/bin/sh",
      BASH_SILENCE_DEPRECATION_WARNING: "1",
      PS1: String.raw`\[\e[32m\]${host.username}@${host.name}\[\e[0m\]:\[\e[34m\]\w\[\e[0m\]$ `,
      ...simulation?.env,
    },
  };

  return function serveSession(session) {
    let ptySize: Pick<PseudoTtyInfo, "cols" | "rows"> | undefined;

    session.on("pty", (accept, _reject, { cols, rows }) => {
      ptySize = { cols, rows };
      accept();
    });

    session.on("sftp", (accept) => serveSftp(accept(), homeDirectory));

    session.on("shell", (accept, reject) => {
      if (ptySize) servePty(session, accept(), { ...processOptions, ...ptySize });
      else reject();
    });

    session.on("exec", (accept, _reject, { command }) => {
      const channel = accept();
      if (ptySize) return servePty(session, channel, { ...processOptions, ...ptySize, command });

      const stdin = simulation
        ? channel.pipe(createScriptFilter(simulation.rewriteScript))
        : channel;
      runSessionCommand(channel, command, processOptions, stdin);
    });
  };
}
