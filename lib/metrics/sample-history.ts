import type { MetricSample } from "./metric-sample";

const MAX_SAMPLE_COUNT = 60;
/** A pause of this many poll intervals is drawn as a gap. */
const GAP_INTERVALS = 3;

export interface TimeAxis {
  startTime: number;
  endTime: number;
  maxGapMs: number;
}

/** Samples from a later time, which exist only after the clock was set back, are dropped. */
export function appendSample(samples: MetricSample[], sample: MetricSample): MetricSample[] {
  return [...samples.filter(({ at }) => at <= sample.at), sample].slice(-MAX_SAMPLE_COUNT);
}

/** The axis grows with the history. Samples from before a long pause fall outside of it. */
export function calculateTimeAxis(samples: MetricSample[], pollSec: number): TimeAxis {
  const intervalMs = pollSec * 1000;
  const endTime = samples.at(-1)?.at ?? 0;
  const earliestTime = endTime - 2 * MAX_SAMPLE_COUNT * intervalMs;
  const startTime =
    samples.find(({ at, cpuPct }) => at >= earliestTime && cpuPct !== null)?.at ?? endTime;

  return { startTime, endTime, maxGapMs: GAP_INTERVALS * intervalMs };
}
