import { execFile, spawnSync } from "node:child_process";
import { randomInt } from "node:crypto";
import { promisify } from "node:util";
import { registerCleanup } from "~/test/cleanup";
import { createTemporaryDirectory } from "~/test/temporary-directory";
import { requirePrograms, startNamespacedDaemon } from "./namespaced-daemon";

const DOCKERD_PATH = "/usr/sbin/dockerd";
const BUSYBOX_PATH = "/bin/busybox";

/** A BusyBox web server that exits on SIGTERM. No test pulls an image. */
export const TEST_IMAGE = "nginx:1.25";

const IMPORT_IMAGE_SCRIPT = `mkdir -p image/bin && cp ${BUSYBOX_PATH} image/bin
  for name in sh httpd sleep dd seq; do ln -s busybox image/bin/$name; done
  echo 'trap "exit 0" TERM; httpd -f -p 80 & wait' >image/start-httpd
  tar -C image -c . | docker import -c 'CMD ["/bin/sh", "/start-httpd"]' - ${TEST_IMAGE}`;

/** Starts a real dockerd in its own network and mount namespaces, with `TEST_IMAGE`. */
export async function startDockerDaemon() {
  requirePrograms(DOCKERD_PATH, BUSYBOX_PATH);
  const directoryPath = createTemporaryDirectory();
  const dockerHost = `unix://${directoryPath}/docker.sock`;
  const groupId = randomInt(60_001, 65_000);
  // A relative parent keeps the containers under the memory limit of the test run.
  const cgroupName = `hostglass-test-${groupId}`;

  /** Runs a shell script as root, in which `docker` addresses this daemon. Resolves to its stdout. */
  async function runDockerScript(script: string): Promise<string> {
    const env = {
      NODE_ENV: process.env.NODE_ENV,
      PATH: process.env.PATH,
      DOCKER_HOST: dockerHost,
      DOCKER_CONFIG: directoryPath,
    };
    const { stdout } = await promisify(execFile)("sh", ["-ec", script], {
      cwd: directoryPath,
      env,
    });
    return stdout.trim();
  }

  registerCleanup(() => spawnSync("find", ["/sys/fs/cgroup", "-name", cgroupName, "-delete"]));
  await startNamespacedDaemon(
    `for directory in /run /opt /etc/docker; do mount -t tmpfs tmpfs $directory; done
    exec unshare -n sh -c '${BUSYBOX_PATH} ip link set lo up; exec "$@"' sh \
      ${DOCKERD_PATH} -H ${dockerHost} -G ${groupId} --data-root ${directoryPath}/data \
      --exec-root ${directoryPath}/exec --pidfile ${directoryPath}/dockerd.pid \
      --iptables=false --ip-masq=false --cgroup-parent=${cgroupName}`,
    /API listen on/
  );
  await runDockerScript(IMPORT_IMAGE_SCRIPT);

  return {
    dockerHost,
    groupId,
    runDockerScript,
    /** The options of `startOpenSshServer` for an account in the socket's group. */
    sshdOptions: { extraGroupId: groupId, configLines: [`SetEnv DOCKER_HOST=${dockerHost}`] },
  };
}
