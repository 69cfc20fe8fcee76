import { z } from "zod";
import { calculateCpuUsage, parseCpuTimes } from "./parse-cpu";
import { parseDisks, parseRemoteMounts } from "./parse-disks";
import { parseMemory } from "./parse-memory";
import {
  calculateInterfaceRates,
  type InterfaceRate,
  parseInterfaceCounters,
  parsePhysicalInterfaces,
} from "./parse-network";
import { parseLoadAverages, parseTemperatureC, parseUptimeSec } from "./parse-system";
import {
  calculatePercent,
  getUsageLevel,
  type UsageLevel,
  WARNING_THRESHOLD_PCT,
} from "./usage-level";

const diskSchema = z.object({
  mount: z.string(),
  usedGB: z.number(),
  totalGB: z.number(),
  usedPct: z.number(),
  isRemote: z.boolean(),
});

/** A value that needs two polls is null in the first sample. */
export const metricSampleSchema = z.object({
  at: z.number(),
  cpuPct: z.number().nullable(),
  iowaitPct: z.number().nullable(),
  stealPct: z.number().nullable(),
  corePcts: z.array(z.number().nullable()),
  memUsedMB: z.number(),
  memTotalMB: z.number(),
  swapUsedMB: z.number(),
  swapTotalMB: z.number(),
  disks: z.array(diskSchema),
  areDisksStale: z.boolean(),
  rxBps: z.number().nullable(),
  txBps: z.number().nullable(),
  interfaces: z.array(
    z.object({ name: z.string(), rxBps: z.number(), txBps: z.number(), isCounted: z.boolean() })
  ),
  load1: z.number(),
  load5: z.number(),
  load15: z.number(),
  uptimeSec: z.number().nullable(),
  temperatureC: z.number().nullable(),
});

export type MetricSample = z.infer<typeof metricSampleSchema>;
export type SampleDisk = z.infer<typeof diskSchema>;

/** The cumulative counters and gauges of one poll. */
export type CounterSnapshot = ReturnType<typeof parseCounterSnapshot>;

export function parseCounterSnapshot(sections: Partial<Record<string, string>>, at: number) {
  return {
    cpuTimes: parseCpuTimes(sections.cpu ?? ""),
    interfaceCounters: parseInterfaceCounters(sections.network ?? ""),
    physicalInterfaces: parsePhysicalInterfaces(sections.devices ?? ""),
    gauges: {
      at,
      ...parseMemory(sections.memory ?? ""),
      ...parseLoadAverages(sections.load ?? ""),
      uptimeSec: parseUptimeSec(sections.uptime ?? ""),
      temperatureC: parseTemperatureC(sections.temperature ?? ""),
    },
  };
}

export function parseSampleDisks(dfOutput: string): SampleDisk[] {
  const remoteMounts = new Set(parseRemoteMounts(dfOutput));
  return parseDisks(dfOutput).map((disk) => ({ ...disk, isRemote: remoteMounts.has(disk.mount) }));
}

/** Prefers the server's uptime, which network delay does not affect. It is negative after a reboot. */
function calculateElapsedSec(
  { gauges: previous }: CounterSnapshot,
  { gauges: current }: CounterSnapshot
): number {
  if (previous.uptimeSec === null || current.uptimeSec === null) {
    return (current.at - previous.at) / 1000;
  }
  return current.uptimeSec - previous.uptimeSec;
}

function sumCountedRates(interfaces: InterfaceRate[], direction: "rxBps" | "txBps"): number | null {
  if (interfaces.length === 0) return null;
  return interfaces.reduce((sum, rate) => sum + (rate.isCounted ? rate[direction] : 0), 0);
}

export function createMetricSample(
  previous: CounterSnapshot | null,
  current: CounterSnapshot,
  diskState: Pick<MetricSample, "disks" | "areDisksStale">
): MetricSample {
  const elapsedSec = previous ? calculateElapsedSec(previous, current) : 0;
  const baseline = elapsedSec < 0 ? null : previous;

  const getCpuUsage = (name: string) =>
    calculateCpuUsage(baseline?.cpuTimes.get(name), current.cpuTimes.get(name));
  const totalUsage = getCpuUsage("cpu");
  const coreNames = [...current.cpuTimes.keys()].filter((name) => name !== "cpu");

  const { interfaceCounters, physicalInterfaces } = current;
  const interfaces =
    baseline && elapsedSec > 0
      ? calculateInterfaceRates(
          baseline.interfaceCounters,
          interfaceCounters,
          elapsedSec,
          physicalInterfaces
        )
      : [];

  return {
    ...current.gauges,
    ...diskState,
    cpuPct: totalUsage?.busyPct ?? null,
    iowaitPct: totalUsage?.iowaitPct ?? null,
    stealPct: totalUsage?.stealPct ?? null,
    corePcts: coreNames.map((name) => getCpuUsage(name)?.busyPct ?? null),
    rxBps: sumCountedRates(interfaces, "rxBps"),
    txBps: sumCountedRates(interfaces, "txBps"),
    interfaces,
  };
}

export function calculateMemoryPct(sample: MetricSample): number {
  return calculatePercent(sample.memUsedMB, sample.memTotalMB);
}

/** Returns `/`, unless another local disk is fuller and past the warning threshold. */
export function selectMainDisk(disks: SampleDisk[]): SampleDisk | undefined {
  const [fullestDisk] = disks
    .filter((disk) => !disk.isRemote)
    .sort((first, second) => second.usedPct - first.usedPct);
  const rootDisk = disks.find((disk) => disk.mount === "/");
  if (!rootDisk || !fullestDisk) return rootDisk ?? fullestDisk;

  const isMoreUrgent =
    fullestDisk.usedPct > rootDisk.usedPct && fullestDisk.usedPct >= WARNING_THRESHOLD_PCT;
  return isMoreUrgent ? fullestDisk : rootDisk;
}

/** Returns the highest level among CPU, memory and the main disk. */
export function getSampleUsageLevel(sample: MetricSample): UsageLevel {
  const diskPct = selectMainDisk(sample.disks)?.usedPct ?? 0;
  return getUsageLevel(Math.max(sample.cpuPct ?? 0, calculateMemoryPct(sample), diskPct));
}
