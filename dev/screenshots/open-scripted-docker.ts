import { writeFileSync } from "node:fs";
import { delimiter, join } from "node:path";
import { openDockerSegment } from "~/test/e2e/open-docker";
import type { PreviewApp } from "~/test/e2e/preview-app";
import { runSessionCommand } from "~/test/servers/run-session-command";
import { createTemporaryDirectory } from "~/test/temporary-directory";
import { routeToPrivateServer } from "./route-to-private-server";

const SERVER_NAME = "web-01";
const DEMO_DOCKER_PATH = join(__dirname, "../demo/bin/docker");

/** Opens the Docker segment of a private copy of a demo host, whose `docker` first runs `script`. */
export async function openScriptedDocker(app: PreviewApp, script = ""): Promise<void> {
  const rootDirectory = createTemporaryDirectory();
  const wrapperScript = `#!/bin/sh\n${script}\nexec "${DEMO_DOCKER_PATH}" "$@"\n`;
  writeFileSync(join(rootDirectory, "docker"), wrapperScript, { mode: 0o755 });
  const env = {
    NODE_ENV: process.env.NODE_ENV,
    PATH: `${rootDirectory}${delimiter}${process.env.PATH}`,
    DEMO_HOST: SERVER_NAME,
    DEMO_ROOT: rootDirectory,
  };

  await app.openPath();
  await routeToPrivateServer(app, SERVER_NAME, (channel, command) =>
    runSessionCommand(channel, command, { env })
  );
  await openDockerSegment(app, SERVER_NAME);
}
