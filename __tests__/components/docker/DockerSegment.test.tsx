import { act, screen } from "@testing-library/react-native";
import { createFakeDockerHost, PS_SCRIPT_PATTERN } from "~/test/fakes/fake-docker";
import { readCapture, readInspectCapture } from "~/test/fixtures/docker-output";
import { advanceTime, fillField, flushUpdates, pressControl } from "~/test/jest/render-app";
import { renderDockerSegment } from "~/test/jest/render-docker";

const EXITED_ROW = { State: "exited", Status: "Exited (0) 6 hours ago" };
const PERMISSION_ERROR = readCapture("docker/error-permission-28.stderr");

function createFailingHost(stderr) {
  const host = createFakeDockerHost();
  host.sshClient.addResponse(PS_SCRIPT_PATTERN, { stderr, exitCode: 1 });
  host.commands.sudoPassword = "secret";
  return host;
}

async function selectRowAction(label) {
  await pressControl("Actions for web");
  await pressControl(label);
}

describe("list", () => {
  it("shows each column of a container", async () => {
    const host = createFakeDockerHost([{ Status: "Up 2 hours (healthy)" }]);
    host.commands.addResponse(/docker stats/, {
      stdout: '{"ID":"a0","CPUPerc":"2.40%","MemUsage":"38MiB / 512MiB"}',
    });

    await renderDockerSegment(host);

    expect(screen.getByRole("button", { name: /nginx/ })).toHaveTextContent(
      ["web", "nginx:1.25", "2.4%", "38 of 512 MB", "Up 2 h · healthy"].join("")
    );
  });

  it("keeps refreshing rows with one outstanding stats command while stats never answers", async () => {
    const host = createFakeDockerHost();
    host.commands.addResponse(/docker stats/, () => undefined);
    await renderDockerSegment(host);

    host.rows = [{}, { Names: "api" }];
    await advanceTime(16_000);

    expect(screen.getByText("api")).toBeOnTheScreen();
    expect(host.commands.findCommands(/docker stats/)).toHaveLength(1);
  });

  it("names an out-of-memory kill", async () => {
    const host = createFakeDockerHost([
      { ID: "4650269690d8", State: "exited", Status: "Exited (137) 4 minutes ago" },
    ]);
    host.commands.addResponse(/docker inspect/, { stdout: readInspectCapture("oom") });

    await renderDockerSegment(host);

    expect(screen.getByText("Out of memory · 4 min ago")).toBeOnTheScreen();
  });

  it("filters by state", async () => {
    await renderDockerSegment(createFakeDockerHost([{}, { Names: "backup", ...EXITED_ROW }]));

    await pressControl("Running 1", "radio");

    expect(screen.queryByText("backup")).toBeNull();
  });

  it("says when the search has no match", async () => {
    await renderDockerSegment();

    await pressControl("Search");
    await fillField("Search containers", "redis");

    expect(screen.getByText("No matches")).toBeOnTheScreen();
  });

  it("stops refreshing when the segment is left", async () => {
    const host = await renderDockerSegment();

    await pressControl("Overview", "tab");
    await advanceTime(11_000);

    expect(host.countListReads()).toBe(1);
  });

  it("marks the rows as stale when a refresh fails", async () => {
    const { sshClient, server } = await renderDockerSegment();

    sshClient.connectFailures.set(server.host, "refused");
    act(() => sshClient.dropConnections());
    await advanceTime(6_000);

    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.getByText("web")).toBeOnTheScreen();
  });
});

describe("actions", () => {
  it("acceptance 5: shows progress beyond the poll timeout, then the state exited", async () => {
    const host = await renderDockerSegment();
    host.commands.addResponse(/docker stop/, () => undefined);

    await selectRowAction("Stop");
    await advanceTime(12_000);
    expect(screen.getByText("Stopping…")).toBeOnTheScreen();
    host.rows = [EXITED_ROW];
    host.commands.findCommands(/docker stop -- a0$/)[0].channel.emitClose({ exitCode: 0 });
    await flushUpdates();

    expect(screen.getByText("Exited (0) · 6 h ago")).toBeOnTheScreen();
  });

  it("reports an unknown outcome after a disconnect, and does not repeat the action", async () => {
    const { commands, sshClient } = await renderDockerSegment();
    commands.addResponse(/docker restart/, () => void sshClient.dropConnections());

    await selectRowAction("Restart");
    await advanceTime(11_000);

    expect(screen.getByText("Outcome unknown")).toBeOnTheScreen();
    expect(commands.findCommands(/docker restart/)).toMatchObject([{ mode: "continue" }]);
  });

  it.each([
    [{}, "Force remove", /docker rm -f -- a0$/],
    [EXITED_ROW, "Remove", /docker rm -- a0$/],
  ])("removes %j after the confirmation %s", async (row, confirmLabel, expectedCommand) => {
    const { commands } = await renderDockerSegment(createFakeDockerHost([row]));

    await selectRowAction("Remove");
    expect(commands.findCommands(/docker rm/)).toHaveLength(0);
    await pressControl(confirmLabel);

    expect(commands.findCommands(expectedCommand)).toHaveLength(1);
  });

  it("stops the running containers of a Compose project after a confirmation", async () => {
    const Labels = "com.docker.compose.project=shop";
    const { commands } = await renderDockerSegment(
      createFakeDockerHost([{ Labels }, { Labels }, { Labels, ...EXITED_ROW }, {}])
    );

    await pressControl("Actions for the project shop");
    await pressControl("Stop all");
    expect(screen.getByText("Stop shop?")).toBeOnTheScreen();
    await pressControl("Stop all");

    expect(commands.findCommands(/docker stop -- a1 a0$/)).toHaveLength(1);
  });

  it("opens a terminal inside the container", async () => {
    const { services } = await renderDockerSegment();

    await selectRowAction("Open shell");

    expect(screen).toHavePathname("/terminal");
    expect(services.terminalStore.getState().sessions).toHaveLength(1);
  });
});

describe("unavailable", () => {
  it.each([
    ["acceptance 7: permission denied", PERMISSION_ERROR, "sudo usermod -aG docker deploy"],
    ["a missing CLI", "docker: command not found", "curl -fsSL https://get.docker.com | sudo sh"],
    [
      "a stopped daemon",
      readCapture("docker/error-daemon-stopped-28.stderr"),
      "sudo systemctl start docker",
    ],
  ])("%s shows its remedy and is not retried", async (_name, stderr, remedyCommand) => {
    const host = await renderDockerSegment(createFailingHost(stderr));

    await advanceTime(11_000);

    expect(screen.getByText(remedyCommand)).toBeOnTheScreen();
    expect(host.countListReads()).toBe(1);
  });

  it("lists the containers through sudo, and remembers the choice", async () => {
    const { services, server } = await renderDockerSegment(createFailingHost(PERMISSION_ERROR));

    await pressControl("Use sudo");
    await fillField("sudo password", "secret");
    await pressControl("Continue");

    expect(screen.getByText("web")).toBeOnTheScreen();
    expect(services.serverStore.getState().getServer(server.id).usesSudoForDocker).toBe(true);
  });

  it("opens no sudo prompt by itself", async () => {
    await renderDockerSegment(createFailingHost(PERMISSION_ERROR), { usesSudoForDocker: true });

    expect(screen.getByRole("button", { name: "Enter password" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("sudo password")).toBeNull();
  });
});
