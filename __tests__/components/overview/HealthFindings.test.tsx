import { screen } from "@testing-library/react-native";
import { createFakeHealthHost, HEALTH_SCRIPT_PATTERN } from "~/test/fakes/fake-health";
import { advanceTime, pressControl } from "~/test/jest/render-app";
import { renderOverview } from "~/test/jest/render-overview";

it("shows one line for a healthy server", async () => {
  await renderOverview();

  expect(screen.getByText("No problems found")).toBeOnTheScreen();
});

it("reads when Overview opens, and then once a minute", async () => {
  const { countScripts } = await renderOverview();

  await advanceTime(61_000);

  expect(countScripts(HEALTH_SCRIPT_PATTERN)).toBe(2);
});

it("does not read on the Dashboard", async () => {
  const { countScripts } = await renderOverview();

  await pressControl("Back");
  await advanceTime(61_000);

  expect(countScripts(HEALTH_SCRIPT_PATTERN)).toBe(1);
});

it("keeps an out-of-memory finding after a visit to another segment", async () => {
  const host = await renderOverview();
  host.sections = { oomKills: "oom_kill 6" };
  await advanceTime(61_000);

  await pressControl("Docker", "tab");
  await pressControl("Overview", "tab");

  expect(
    screen.getByText("2 processes were killed for lack of memory since your last visit.")
  ).toBeOnTheScreen();
});

it("does not report a server as healthy when the read times out", async () => {
  const host = createFakeHealthHost();
  host.sshClient.addResponse(HEALTH_SCRIPT_PATTERN, () => undefined);

  await renderOverview(host);
  await advanceTime(10_000);

  expect(screen.getByText(/The health check did not finish/)).toBeOnTheScreen();
});

it("offers no services on a host without systemd", async () => {
  await renderOverview(createFakeHealthHost({ systemd: "" }));

  expect(screen.queryByText("Services")).toBeNull();
});
