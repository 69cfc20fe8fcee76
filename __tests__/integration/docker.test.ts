import { appendFileSync } from "node:fs";
import { containerDraftSchema, EMPTY_CONTAINER_DRAFT } from "~/lib/docker/container-draft";
import { diagnoseContainer } from "~/lib/docker/diagnose-container";
import { createContainerLogSource } from "~/lib/docker/docker-client";
import { buildShellCommand } from "~/lib/docker/docker-commands";
import { encodeUtf8 } from "~/lib/text/utf8";
import { createLogStore } from "~/stores/log-store";
import { detachCleanups } from "~/test/cleanup";
import { answerSecretPrompt } from "~/test/prompts";
import { startDockerDaemon, TEST_IMAGE } from "~/test/servers/docker-daemon";
import { listProcessIds } from "~/test/servers/list-processes";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { buildSudoFiles } from "~/test/servers/sudo-rules";
import { startTcpProxy } from "~/test/servers/tcp-proxy";
import { createServicesForLogin } from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

/** Leaves the CLI at /run/docker-cli only, and /usr/local/bin empty. */
const HIDE_CLI_SCRIPT = `touch /run/docker-cli; mount --bind /usr/bin/docker /run/docker-cli
  mount --bind /dev/null /usr/bin/docker; mount -t tmpfs tmpfs /usr/local/bin
  if [ -e /usr/bin/podman ]; then mount --bind /dev/null /usr/bin/podman; fi`;

let daemon;
let stopDaemon;

beforeAll(async () => {
  daemon = await startDockerDaemon();
  stopDaemon = detachCleanups();
});
afterAll(() => stopDaemon());

async function connectToDockerHost(sshdOptions = {}) {
  const sshd = await startOpenSshServer({ ...daemon.sshdOptions, ...sshdOptions });
  const proxy = await startTcpProxy(sshd.port);
  const { services, server, target } = await createServicesForLogin({ ...sshd, port: proxy.port });
  const host = services.dockerHosts.getHost(server.id);

  async function readList() {
    await host.refreshList(false);
    return host.store.getState();
  }

  return {
    sshd,
    proxy,
    services,
    server,
    target,
    host,
    readList,
    findContainer: async (name) => (await readList()).containers.find((row) => row.name === name),
    inspectContainer: async (id) =>
      (await services.dockerClient.inspectContainers(target, [id]))[0],
    createContainer: (fields) =>
      services.dockerClient.createContainer(
        target,
        containerDraftSchema.parse({ ...EMPTY_CONTAINER_DRAFT, image: TEST_IMAGE, ...fields })
      ),
  };
}

async function runContainer(options = "", command = "") {
  const id = await daemon.runDockerScript(
    `docker run -d --network none ${options} ${TEST_IMAGE} ${command}`
  );
  return id.slice(0, 12);
}

function buildPort(host, isLoopbackOnly = false) {
  return { host, container: "80", isLoopbackOnly };
}

describe("actions", () => {
  it("acceptance 5: a stopped container is listed as exited", async () => {
    const [id, { host }] = await Promise.all([runContainer(), connectToDockerHost()]);

    await host.runAction("stop", [id]);

    expect(host.store.getState().containers).toContainEqual(
      expect.objectContaining({ id, state: "exited" })
    );
  });

  it("resumes a paused container", async () => {
    const [id, { host, findContainer }] = await Promise.all([
      runContainer("--name paused"),
      connectToDockerHost(),
    ]);
    await daemon.runDockerScript("docker pause paused");

    await host.runAction("resume", [id]);

    expect(await findContainer("paused")).toMatchObject({ state: "running" });
  });

  it("removes a running container only with force", async () => {
    const [id, { host, findContainer }] = await Promise.all([
      runContainer("--name forced"),
      connectToDockerHost(),
    ]);

    await expect(host.runAction("remove", [id])).rejects.toMatchObject({
      code: "containerStillRunning",
    });
    await host.runAction("forceRemove", [id]);

    expect(await findContainer("forced")).toBeUndefined();
  });

  it("opens a shell in the container under the login shell tcsh", async () => {
    const id = await runContainer("-e LOCATION=container");
    const { services, target } = await connectToDockerHost({ loginShell: "/usr/bin/tcsh" });
    let output = "";

    const channel = await services.connectionPool.openShell(
      target,
      { cols: 80, rows: 24, command: buildShellCommand(id, false) },
      { onData: (chunk) => (output += Buffer.from(chunk)), onClose() {} }
    );
    await waitUntil(() => output.includes("/ #"));
    await channel.write(encodeUtf8("echo in-$LOCATION-$((1 + 1)); exit\n"));
    await waitUntil(() => output.includes("-2"));

    expect(output).toContain("in-container-2");
  });
});

describe("create", () => {
  it("acceptance 6: a container created with port 8080:80 is listed as running", async () => {
    const { createContainer, findContainer } = await connectToDockerHost();

    await createContainer({ name: "created", ports: [buildPort("8080")] });

    expect(await findContainer("created")).toMatchObject({ image: "nginx:1.25", state: "running" });
  });

  it("passes every field to the daemon unchanged", async () => {
    const { createContainer, inspectContainer, sshd } = await connectToDockerHost({
      loginShell: "/usr/bin/fish",
    });
    const variable = { key: "TEXT", value: `--rm 'a' "b" $(id) a\\\\b hi!x\n书` };

    await createContainer({
      name: "configured",
      ports: [buildPort("8081", true)],
      env: [variable],
      volumes: [{ host: `${sshd.homeDirectory}/my data`, container: "/data:ro" }],
      restart: "unless-stopped",
      startNow: false,
    });

    expect(await inspectContainer("configured")).toMatchObject({
      state: "created",
      ports: [{ containerPort: "80/tcp", hostEndpoints: ["127.0.0.1:8081"] }],
      env: [variable],
      mounts: [{ source: `${sshd.homeDirectory}/my data`, destination: "/data", isReadOnly: true }],
      restartPolicy: "unless-stopped",
    });
  });

  it("explains a name conflict and keeps the existing container", async () => {
    const { createContainer, findContainer } = await connectToDockerHost();
    await createContainer({ name: "existing", startNow: false });

    await expect(createContainer({ name: "existing" })).rejects.toMatchObject({
      code: "containerNameInUse",
    });

    expect(await findContainer("existing")).toMatchObject({ state: "created" });
  });

  it("explains a port conflict and leaves no container", async () => {
    const { createContainer, findContainer } = await connectToDockerHost();
    await createContainer({ ports: [buildPort("8082")] });

    const creation = createContainer({ name: "conflicting", ports: [buildPort("8082")] });

    await expect(creation).rejects.toMatchObject({ code: "containerPortInUse" });
    expect(await findContainer("conflicting")).toBeUndefined();
  });
});

describe("detail", () => {
  it("explains a real out-of-memory kill", async () => {
    // The daemon subscribes to the cgroup's events only after the container has started.
    const command = "sh -c 'sleep 1; exec dd if=/dev/zero of=/dev/null bs=64M count=1'";
    const id = await runContainer("--memory 16m --memory-swap 16m", command);
    const [{ inspectContainer }] = await Promise.all([
      connectToDockerHost(),
      daemon.runDockerScript(`docker wait ${id}`),
    ]);

    const inspection = await inspectContainer(id);

    expect(diagnoseContainer(inspection, Date.now())).toMatchObject({ reason: "memoryLimit" });
    expect(inspection.memoryLimitBytes).toBe(16_777_216);
  });

  it("reads the memory limit from stats", async () => {
    const [id, { services, target }] = await Promise.all([
      runContainer("--memory 64m"),
      connectToDockerHost(),
    ]);

    const statsById = await services.dockerClient.readStats(target);

    expect(statsById.get(id).memUsage[1]).toBe(67_108_864);
  });
});

describe("unavailable", () => {
  it("acceptance 7: an account outside the docker group gets the permission error", async () => {
    const { readList } = await connectToDockerHost({ extraGroupId: undefined });

    expect((await readList()).error.code).toBe("dockerPermissionDenied");
  });

  it("applies a group change on retry", async () => {
    const { readList, host, sshd, services, server } = await connectToDockerHost({
      extraGroupId: undefined,
    });
    await readList();
    appendFileSync(
      `${sshd.directoryPath}/group`,
      `test-docker:x:${daemon.groupId}:${sshd.username}\n`
    );

    await services.dockerHosts.retryWithNewLogin(server.id);

    expect(host.store.getState().error).toBeNull();
  });

  it("lists containers through sudo", async () => {
    const { host, sshd, services, server } = await connectToDockerHost({
      extraGroupId: undefined,
      etcFiles: { sudoers: `Defaults env_keep=DOCKER_HOST\n${buildSudoFiles().sudoers}` },
    });

    await Promise.all([
      services.dockerHosts.setUsesSudo(server.id, true),
      answerSecretPrompt(services, sshd.password),
    ]);

    expect(host.store.getState()).toMatchObject({ error: null, containers: expect.any(Array) });
  });

  it("reports a daemon that is not running", async () => {
    const { readList } = await connectToDockerHost({
      configLines: [`SetEnv DOCKER_HOST=${daemon.dockerHost}.absent`],
    });

    expect((await readList()).error.code).toBe("dockerDaemonStopped");
  });

  it("reports a missing CLI", async () => {
    const { readList } = await connectToDockerHost({ setupScript: HIDE_CLI_SCRIPT });

    expect((await readList()).error.code).toBe("dockerMissing");
  });

  it.each(["docker", "podman"])("finds a CLI named %s outside the PATH", async (cliName) => {
    const { readList } = await connectToDockerHost({
      configLines: [`SetEnv PATH=/usr/bin DOCKER_HOST=${daemon.dockerHost}`],
      setupScript: `${HIDE_CLI_SCRIPT}; ln -s /run/docker-cli /usr/local/bin/${cliName}`,
    });

    expect((await readList()).error).toBeNull();
  });
});

describe("log follow", () => {
  let containerId;

  beforeAll(async () => {
    const script = "echo out; sleep 0.3; echo err >&2; sleep 0.3; echo out; exec sh /start-httpd";
    containerId = await runContainer("", `sh -c '${script}'`);
  });

  const countFollowers = () => listProcessIds(`docker logs .*${containerId}`).length;

  async function followLogs() {
    const { services, server, proxy } = await connectToDockerHost();
    const store = createLogStore(
      services.commandRunner,
      createContainerLogSource(server.id, containerId, false)
    );
    store.getState().updateOptions({ isFollowing: true });
    await waitUntil(() => store.getState().lines?.length === 3);
    return { store, proxy };
  }

  it("shows both streams in order", async () => {
    const { store } = await followLogs();

    expect(store.getState().lines.map(({ text }) => text)).toEqual(["out", "err", "out"]);
  });

  it("leaves no process after being switched on and off 12 times", async () => {
    const { store } = await followLogs();

    for (let index = 0; index < 12; index += 1) {
      store.getState().updateOptions({ isFollowing: true });
      await new Promise((resolve) => setTimeout(resolve, 5 * index));
      store.getState().updateOptions({ isFollowing: false });
    }

    expect(await waitUntil(() => countFollowers() === 0)).toBe(true);
  });

  it.each(["cutConnections", "stallConnections"])(
    "keeps the lines and ends the process after %s",
    async (fault) => {
      const { store, proxy } = await followLogs();

      proxy[fault]();
      await waitUntil(() => store.getState().error && countFollowers() === 0);

      expect(store.getState()).toMatchObject({
        status: "idle",
        error: { code: "disconnected" },
        lines: { length: 3 },
      });
    }
  );
});
