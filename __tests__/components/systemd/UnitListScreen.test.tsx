import { screen } from "@testing-library/react-native";
import { buildUnitTable } from "~/test/fixtures/health-output";
import { joinSections } from "~/test/fixtures/poll-output";
import { fillField, flushUpdates, pressControl } from "~/test/jest/render-app";
import { renderOverview } from "~/test/jest/render-overview";

const LIST_OUTPUT = joinSections({
  services: buildUnitTable([
    ["nginx.service", "active", "running", "Web server"],
    ["ssh.service", "active", "running", "Shell server"],
  ]),
  failedUnits: buildUnitTable([["srv-a\\x2db.mount", "failed", "failed", "File server"]]),
  unitFiles: "nginx.service enabled\nrsync.service disabled",
});
const STATUS_OUTPUT =
  "ActiveState=active\nSubState=running\nCanStart=yes\nCanStop=yes\nCanReload=yes";

async function openServices(unitPattern?) {
  const host = await renderOverview();
  host.sshClient.addResponse(/--all --type=service/, { stdout: LIST_OUTPUT });
  host.sshClient.addResponse(/systemctl show/, { stdout: STATUS_OUTPUT });
  await pressControl("Services");
  if (unitPattern) await pressControl(unitPattern);
  return host;
}

it("lists failed units first, and unloaded ones last", async () => {
  await openServices();

  const names = screen.getAllByText(/^(nginx|ssh|srv|rsync)/).map(({ props }) => props.children);
  expect(names).toEqual(["srv-a\\x2db.mount", "nginx", "ssh", "rsync"]);
});

it("searches descriptions", async () => {
  await openServices();

  await pressControl("Search");
  await fillField("Search services", "web");
  await flushUpdates();

  expect(screen.getByRole("button", { name: / server/ })).toHaveTextContent(/^nginx/);
});

it("reloads a unit without a confirmation, and quotes its name", async () => {
  const { commands } = await openServices(/srv/);

  await pressControl("Reload");

  expect(commands.startedCommands).toMatchObject([
    { command: "systemctl reload --no-ask-password -- 'srv-a\\x2db.mount'", mode: "continue" },
  ]);
});

it.each(["Restart", "Stop"])(
  "runs nothing when the confirmation of %s is cancelled",
  async (label) => {
    const { commands } = await openServices(/nginx/);

    await pressControl(label);
    await pressControl("Cancel");

    expect(commands.startedCommands).toEqual([]);
  }
);

it("warns before it stops the SSH server", async () => {
  await openServices(/ssh/);

  await pressControl("Stop");

  expect(screen.getByText(/You could lose access/)).toBeOnTheScreen();
});

it.each([
  "Failed to reload nginx.service: Interactive authentication required.",
  "Failed to reload nginx.service: Access denied",
])("repeats an action with sudo after %j", async (stderr) => {
  const { commands } = await openServices(/nginx/);
  commands.addResponse(/reload/, ({ usesSudo }) => (usesSudo ? {} : { stderr, exitCode: 1 }));

  await pressControl("Reload");

  expect(screen.getByText("Reloaded nginx")).toBeOnTheScreen();
});

it("shows a failed job, and does not repeat it with sudo", async () => {
  const { commands } = await openServices(/nginx/);
  commands.addResponse(/reload/, { stderr: "Job for nginx.service failed.", exitCode: 1 });

  await pressControl("Reload");

  expect(screen.getByText("systemd reported an error")).toBeOnTheScreen();
  expect(commands.startedCommands).toHaveLength(1);
});

it.each([
  [false, "readable\n"],
  [true, ""],
])("opens the journal with usesSudo %s", async (usesSudo, stdout) => {
  const { commands, sshClient } = await openServices(/nginx/);
  sshClient.addResponse(/journalctl --system/, { stdout });

  await pressControl("Logs");

  expect(commands.findCommands(/--unit=nginx.service/)).toMatchObject([{ usesSudo }]);
});
