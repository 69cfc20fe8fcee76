// Serves the output of `npm run build:preview` for the end-to-end tests and the screenshots.
import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { runCleanups } from "~/test/cleanup";
import { listenOnLoopback, openLoopbackSocket } from "~/test/servers/sockets";
import { startBackend } from "./start-backend";

async function servePreviewBuild(): Promise<void> {
  const { ports } = await startBackend(openLoopbackSocket);
  await listenOnLoopback(
    createServer(sirv("build/preview", { single: true, dev: true })),
    ports.preview
  );

  await once(process, "SIGTERM");
  await runCleanups();
  process.exit(0);
}

void servePreviewBuild();
