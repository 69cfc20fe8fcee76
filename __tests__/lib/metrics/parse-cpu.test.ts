import { calculateCpuUsage, parseCpuTimes } from "~/lib/metrics/parse-cpu";

function calculateUsage(previousLine, currentLine) {
  return calculateCpuUsage(
    parseCpuTimes(previousLine).get("cpu"),
    parseCpuTimes(currentLine).get("cpu")
  );
}

it("counts guest time once", () => {
  expect(
    calculateUsage("cpu 100 0 0 100 0 0 0 0 50 0", "cpu 150 0 0 150 0 0 0 0 100 0").busyPct
  ).toBe(50);
});

it("ignores a counter that decreased", () => {
  expect(
    calculateUsage("cpu 100 0 0 100 50 0 0 900 0 0", "cpu 125 0 0 175 48 0 0 300 0 0").busyPct
  ).toBe(25);
});

it("reports iowait apart from busy time", () => {
  expect(calculateUsage("cpu 0 0 0 0 0 0 0 0", "cpu 10 0 0 40 45 0 0 5")).toEqual({
    busyPct: 15,
    iowaitPct: 45,
    stealPct: 5,
  });
});

it("returns no value for two equal samples", () => {
  expect(calculateUsage("cpu 100 0 0 100", "cpu 100 0 0 100")).toBeNull();
});
