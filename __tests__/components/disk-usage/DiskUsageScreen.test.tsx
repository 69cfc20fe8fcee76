import { screen } from "@testing-library/react-native";
import { pressControl } from "~/test/jest/render-app";
import { renderOverview } from "~/test/jest/render-overview";

const DU_PATTERN = /du -a/;
const STDOUT = "f 1024\t./swap.img\nd 4096\t./a%20b\nd 5120\t./\n";

async function openDiskUsage(response) {
  const { commands } = await renderOverview();
  commands.addResponse(DU_PATTERN, response);
  await pressControl(/40 of 100 GB/);
  return () => commands.findCommands(DU_PATTERN);
}

it("lists the largest entry first", async () => {
  await openDiskUsage({ stdout: STDOUT });

  expect(screen.getAllByRole("button", { name: /MB/ })[0]).toHaveTextContent("a%20b4.0 MB");
});

it("opens a directory whose name holds a percent escape", async () => {
  const listCommands = await openDiskUsage({ stdout: STDOUT });

  await pressControl(/a%20b/);

  expect(listCommands()[1].command).toContain("measured_path=/a%20b\n");
});

it.each(["Cancel", "Back"])("stops du on %s", async (label) => {
  const listCommands = await openDiskUsage(() => undefined);

  await pressControl(label);

  expect(listCommands()).toMatchObject([{ isStopped: true }]);
});

it("uses sudo only when asked, and then for deeper levels", async () => {
  const listCommands = await openDiskUsage({
    stdout: STDOUT,
    stderr: "du: ./root: Permission denied",
  });

  await pressControl("Measure with sudo");
  await pressControl(/a%20b/);

  expect(listCommands().map(({ usesSudo }) => usesSudo)).toEqual([false, true, true]);
});
