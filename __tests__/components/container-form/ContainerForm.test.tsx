import { screen } from "@testing-library/react-native";
import { readCapture } from "~/test/fixtures/docker-output";
import { advanceTime, fillField, flushUpdates, pressControl } from "~/test/jest/render-app";
import { renderDockerSegment } from "~/test/jest/render-docker";

async function renderFilledForm(hostPort = "8080") {
  const host = await renderDockerSegment();
  host.commands.addResponse(/docker images/, { stdout: readCapture("docker/images-28.stdout") });
  await pressControl("Create container");
  await pressControl("nginx:1.25", "radio");
  await pressControl("Add port");
  await fillField("Host port", hostPort);
  await fillField("Container port", "80");
  return host;
}

it("acceptance 6: creates a container and returns to the list", async () => {
  const host = await renderFilledForm();
  host.commands.addResponse(/docker run -d -p 8080:80 -- nginx:1.25$/, () => {
    host.rows = [{ Names: "new-container" }];
    return {};
  });

  await pressControl("Create");
  await advanceTime(1_500);
  await flushUpdates();

  expect(screen.getByText("new-container")).toBeOnTheScreen();
});

it("previews the command for a loopback port", async () => {
  await renderFilledForm();

  await pressControl("Only on 127.0.0.1", "switch");

  expect(screen.getByText("docker run -d -p 127.0.0.1:8080:80 -- nginx:1.25")).toBeOnTheScreen();
});

it.each([
  ["Add variable", { Variable: "TZ", Value: "UTC" }, "-e 'TZ=UTC'"],
  ["Add volume", { "Host path or volume": "cache", "Container path": "/data" }, "-v cache:/data"],
])("previews the row of %s", async (addLabel, textsByLabel, expectedOption) => {
  await renderFilledForm();
  await pressControl(addLabel);

  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);

  expect(screen.getByText(expectedOption, { exact: false })).toBeOnTheScreen();
});

it("runs nothing for an invalid port", async () => {
  const { commands } = await renderFilledForm("70000");

  await pressControl("Create");

  expect(screen.getByText("Enter a port from 1 to 65535.")).toBeOnTheScreen();
  expect(commands.findCommands(/docker run/)).toHaveLength(0);
});

it("streams a pull until it is cancelled", async () => {
  const { commands } = await renderFilledForm();
  commands.addResponse(/docker run/, ({ channel }) =>
    channel.emitData("Pulling fs layer\n", "stderr")
  );

  await pressControl("Create");
  expect(screen.getByText("Pulling fs layer")).toBeOnTheScreen();
  await pressControl("Cancel");

  expect(commands.findCommands(/docker run/)).toMatchObject([{ isStopped: true }]);
});

it("keeps the form and explains a port conflict", async () => {
  const { commands } = await renderFilledForm();
  commands.addResponse(/docker run/, {
    stderr: readCapture("docker/error-port-conflict-28.stderr"),
    exitCode: 125,
  });

  await pressControl("Create");

  expect(screen.getByText("A port is already in use")).toBeOnTheScreen();
  expect(screen.getByLabelText("Host port")).toHaveDisplayValue("8080");
});

it("asks before discarding the form", async () => {
  await renderFilledForm();

  await pressControl("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
