import { buildChartPaths, roundUpAxisMaximum } from "~/lib/metrics/chart-geometry";

const SCALE = { startTime: 0, endTime: 100, maxGapMs: 20, maxValue: 100, width: 100, height: 100 };

function buildLinePath(timesAndValues) {
  return buildChartPaths(
    timesAndValues.map(([at, value]) => ({ at, value })),
    SCALE
  ).linePath;
}

it("joins consecutive samples", () => {
  expect(
    buildLinePath([
      [0, 0],
      [10, 50],
    ])
  ).toBe("M0.0 100.0L10.0 50.0");
});

it("leaves a gap where samples are missing", () => {
  expect(
    buildLinePath([
      [0, 0],
      [90, 50],
    ])
  ).toBe("M0.0 100.0M90.0 50.0");
});

it("leaves a gap at a sample without a value", () => {
  expect(
    buildLinePath([
      [0, 0],
      [5, null],
      [10, 50],
    ])
  ).toBe("M0.0 100.0M10.0 50.0");
});

it("draws the first sample across the width", () => {
  const { linePath } = buildChartPaths([{ at: 100, value: 25 }], { ...SCALE, startTime: 100 });

  expect(linePath).toBe("M0.0 75.0L100.0 75.0");
});

it.each([
  [0, 1],
  [1.2, 2],
  [4.2, 10],
  [310, 400],
])("rounds the axis maximum %d up to %d", (value, expected) => {
  expect(roundUpAxisMaximum(value)).toBe(expected);
});
