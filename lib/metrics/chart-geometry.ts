import type { TimeAxis } from "./sample-history";

export interface ChartPoint {
  at: number;
  /** Null breaks the line. */
  value: number | null;
}

export interface ChartScale extends TimeAxis {
  maxValue: number;
  width: number;
  height: number;
}

interface Coordinate {
  x: number;
  y: number;
}

export function projectPoint(at: number, value: number, scale: ChartScale): Coordinate {
  const timeFraction = 1 - (scale.endTime - at) / Math.max(1, scale.endTime - scale.startTime);
  const valueFraction = Math.min(1, value / scale.maxValue);
  return { x: timeFraction * scale.width, y: (1 - valueFraction) * scale.height };
}

/** Splits the points at each missing value, and at each pause of more than `maxGapMs`. */
function projectSegments(points: ChartPoint[], scale: ChartScale): Coordinate[][] {
  const segments: Coordinate[][] = [];
  let previousTime = -Infinity;

  for (const { at, value } of points) {
    if (value === null || at < scale.startTime) {
      previousTime = -Infinity;
      continue;
    }
    if (at - previousTime > scale.maxGapMs) segments.push([]);
    segments.at(-1)?.push(projectPoint(at, value, scale));
    previousTime = at;
  }
  return segments;
}

/** Returns SVG path data for the line and for the area below it. */
export function buildChartPaths(points: ChartPoint[], scale: ChartScale) {
  let linePath = "";
  let areaPath = "";

  for (const segment of projectSegments(points, scale)) {
    // The first sample is the whole time axis, so its value spans the width.
    if (scale.startTime === scale.endTime && segment[0]) segment.unshift({ ...segment[0], x: 0 });

    const line = `M${segment.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
    linePath += line;
    areaPath += `${line}V${scale.height}H${segment[0]?.x.toFixed(1)}Z`;
  }
  return { linePath, areaPath };
}

/** Returns the smallest of 1, 2, 4, 10, 20, 40, ... that is at least `value`. */
export function roundUpAxisMaximum(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, value)));
  const multiplier = [1, 2, 4].find((candidate) => candidate * magnitude >= value) ?? 10;
  return multiplier * magnitude;
}

export function findNearestByTime<T extends { at: number }>(
  items: T[],
  time: number
): T | undefined {
  const getDistance = (item: T) => Math.abs(item.at - time);
  return [...items].sort((first, second) => getDistance(first) - getDistance(second))[0];
}
