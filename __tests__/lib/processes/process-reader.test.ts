import { createProcessReader } from "~/lib/processes/process-reader";
import { PROCESS_SCRIPT_PATTERN } from "~/test/fakes/fake-health";
import { buildProcessOutput } from "~/test/fixtures/health-output";
import { createServicesWithServer } from "~/test/test-services";

async function createReader() {
  const { services, sshClient, target } = await createServicesWithServer();
  const listProcesses = createProcessReader(services.connectionPool);

  return function readProcesses(processes, uptimeSec?) {
    sshClient.addResponse(PROCESS_SCRIPT_PATTERN, {
      stdout: buildProcessOutput(processes, uptimeSec),
    });
    return listProcesses(target);
  };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it("calculates CPU usage since the previous read", async () => {
  const readProcesses = await createReader();
  await readProcesses([{ cpuTicks: 100 }], 101);
  jest.advanceTimersByTime(5000);

  expect(await readProcesses([{ cpuTicks: 150 }], 106)).toMatchObject([{ cpuPct: 10 }]);
});

it("does not subtract the CPU time of an earlier process with the same pid", async () => {
  const readProcesses = await createReader();
  await readProcesses([{ cpuTicks: 100 }], 101);
  jest.advanceTimersByTime(5000);

  expect(await readProcesses([{ cpuTicks: 50, startTicks: 10_300 }], 106)).toMatchObject([
    { cpuPct: 10 },
  ]);
});

it("takes a new baseline after a long pause", async () => {
  const readProcesses = await createReader();
  await readProcesses([{ cpuTicks: 100 }], 101);
  jest.advanceTimersByTime(21_000);

  expect(await readProcesses([{ cpuTicks: 120 }], 102)).toMatchObject([{ cpuPct: 60 }]);
});

it.each([
  [0, "root"],
  [61234, "61234"],
])("names the effective user id %d as %s", async (userId, user) => {
  const readProcesses = await createReader();

  expect(await readProcesses([{ userId }])).toMatchObject([{ user }]);
});

it("omits the script's own shell", async () => {
  const readProcesses = await createReader();

  expect(await readProcesses([{ pid: 1 }, { pid: 9999 }])).toMatchObject([{ pid: 1 }]);
});

it("fails on a host without /proc", async () => {
  const readProcesses = await createReader();

  await expect(readProcesses([])).rejects.toMatchObject({ code: "processesUnavailable" });
});
