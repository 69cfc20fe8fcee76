import { screen } from "@testing-library/react-native";
import { POLL_SCRIPT_PATTERN } from "~/test/fakes/fake-ssh-client";
import { buildPollOutput } from "~/test/fixtures/poll-output";
import { advanceTime } from "~/test/jest/render-app";
import { renderOverview } from "~/test/jest/render-overview";

it.each([
  "Debian 12 · up 3 days",
  "Debian GNU/Linux 12",
  "2 cores · load 1.32, 1.10, 0.94",
  "4.0 of 8.0 GB",
  "40 of 100 GB · 40%",
  "Linux 6.1.0",
  "48 °C",
])("shows %j", async (text) => {
  await renderOverview();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("shows no temperature for a host without a sensor", async () => {
  const { sshClient } = await renderOverview();

  sshClient.addResponse(POLL_SCRIPT_PATTERN, { stdout: buildPollOutput(9, { temperature: "" }) });
  await advanceTime(5000);

  expect(screen.queryByText("Temperature")).toBeNull();
});

it("keeps the last values beside the error when the server goes offline", async () => {
  const { sshClient, server } = await renderOverview();

  sshClient.connectFailures.set(server.host, "refused");
  sshClient.dropConnections();
  await advanceTime(5000);

  expect(screen.getByText("Connection refused")).toBeOnTheScreen();
  expect(screen.getByText("4.0 of 8.0 GB")).toBeOnTheScreen();
});
