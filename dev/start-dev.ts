import concurrently from "concurrently";
import { formatLogin } from "~/lib/servers/server";
import { runCleanups } from "~/test/cleanup";
import { openTcpSocket } from "~/test/servers/sockets";
import { startBackend } from "./start-backend";

const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

async function runDevServers(): Promise<void> {
  const { ports, previewOrigin, demoLogins } = await startBackend(openTcpSocket);

  console.log(`
Browser preview    ${previewOrigin}  (add ?seed=false for a new install)
Metro for a phone  http://localhost:${ports.metro}
SSH bridge         ws://127.0.0.1:${ports.bridge}
Demo servers       ${demoLogins.map(formatLogin).join(`\n${" ".repeat(19)}`)}
Demo password      ${demoLogins[0]?.password}
`);

  const { result } = concurrently(
    [
      { name: "phone", command: `expo start --dev-client --port ${ports.metro}`, env: EXPO_ENV },
      { name: "preview", command: `expo start --port ${ports.preview} dev/preview`, env: EXPO_ENV },
    ],
    { killOthersOn: ["success", "failure"] }
  );
  const [outcome] = await Promise.allSettled([result]);
  await runCleanups();
  process.exit(outcome.status === "fulfilled" ? 0 : 1);
}

void runDevServers();
