import { parseMemory } from "~/lib/metrics/parse-memory";

const MEMINFO = "MemTotal: 1024000 kB\nMemFree: 102400 kB\nBuffers: 51200 kB\nCached: 358400 kB\n";

it("subtracts MemAvailable from MemTotal", () => {
  expect(parseMemory(`${MEMINFO}MemAvailable: 768000 kB\n`)).toMatchObject({
    memUsedMB: 250,
    memTotalMB: 1000,
  });
});

it.each([
  ["is missing", ""],
  ["exceeds the total", "MemAvailable: 9000000 kB\n"],
])("uses free, buffer and cache memory when MemAvailable %s", (_condition, availableLine) => {
  expect(parseMemory(MEMINFO + availableLine)).toMatchObject({ memUsedMB: 500, memTotalMB: 1000 });
});

it("reads swap", () => {
  expect(parseMemory("SwapTotal: 2048 kB\nSwapFree: 1024 kB\n")).toMatchObject({
    swapUsedMB: 1,
    swapTotalMB: 2,
  });
});
