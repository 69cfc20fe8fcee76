import type { MetricSample } from "~/lib/metrics/metric-sample";
import type { Disk } from "~/lib/metrics/parse-disks";
import { getUsageLevel } from "~/lib/metrics/usage-level";
import type { HealthSnapshot } from "./health-snapshot";
import type { VisitEvents } from "./visit-tracker";

const PRESSURE_THRESHOLDS = [
  { resource: "memory", thresholdPct: 10 },
  { resource: "io", thresholdPct: 25 },
  { resource: "cpu", thresholdPct: 40 },
] as const;

const STEAL_THRESHOLD_PCT = 10;
const STEAL_WINDOW_MS = 5 * 60_000;
const MIN_STEAL_SAMPLE_COUNT = 3;

export interface HealthReport extends HealthSnapshot {
  sinceLastVisit: VisitEvents;
}

interface Evidence {
  report: HealthReport;
  latestSample: MetricSample;
  samples: MetricSample[];
}

export type Finding =
  | ({ kind: "diskFull" } & Disk)
  | { kind: "inodesFull"; mount: string; usedPct: number }
  | { kind: "readOnly"; mount: string }
  | { kind: "oomKills"; count: number }
  | { kind: "failedUnits"; unitNames: string[] }
  | { kind: "cpuPressure" | "memoryPressure" | "ioPressure" | "steal"; timePct: number }
  | { kind: "rebooted"; uptimeSec: number }
  | { kind: "rebootRequired"; packageNames: string[] };

/** A read-only image is always full. */
function isNearlyFull(
  { mount, usedPct }: Pick<Disk, "mount" | "usedPct">,
  report: HealthReport
): boolean {
  const isImage = report.readOnlyMounts.some(
    (entry) => entry.mount === mount && !entry.isUnexpected
  );
  return getUsageLevel(usedPct) === "critical" && !isImage;
}

function findReadOnlyMounts({ report }: Evidence): Finding[] {
  return report.readOnlyMounts
    .filter(({ isUnexpected }) => isUnexpected)
    .map(({ mount }) => ({ kind: "readOnly", mount }));
}

function findFullDisks({ report, latestSample }: Evidence): Finding[] {
  return latestSample.disks
    .filter((disk) => isNearlyFull(disk, report))
    .map((disk) => ({ kind: "diskFull", ...disk }));
}

function findFullInodeTables({ report }: Evidence): Finding[] {
  return report.inodeUsages
    .filter((usage) => isNearlyFull(usage, report))
    .map((usage) => ({ kind: "inodesFull", ...usage }));
}

function findOomKills({ report }: Evidence): Finding[] {
  const count = report.sinceLastVisit.oomKillCount;
  return count > 0 ? [{ kind: "oomKills", count }] : [];
}

function findFailedUnits({ report }: Evidence): Finding[] {
  const unitNames = report.failedUnitNames;
  return unitNames.length > 0 ? [{ kind: "failedUnits", unitNames }] : [];
}

function findPressure({ report }: Evidence): Finding[] {
  return PRESSURE_THRESHOLDS.flatMap(({ resource, thresholdPct }): Finding[] => {
    const timePct = report.pressurePcts[resource] ?? 0;
    return timePct >= thresholdPct ? [{ kind: `${resource}Pressure`, timePct }] : [];
  });
}

/** The median ignores a single spike. */
function findSteal({ samples, latestSample }: Evidence): Finding[] {
  const stealPcts = samples
    .filter(({ at }) => latestSample.at - at <= STEAL_WINDOW_MS)
    .flatMap(({ stealPct }) => stealPct ?? [])
    .sort((first, second) => first - second);
  if (stealPcts.length < MIN_STEAL_SAMPLE_COUNT) return [];

  const timePct = stealPcts[Math.floor(stealPcts.length / 2)] ?? 0;
  return timePct >= STEAL_THRESHOLD_PCT ? [{ kind: "steal", timePct }] : [];
}

function findReboot({ report }: Evidence): Finding[] {
  const { sinceLastVisit, uptimeSec } = report;
  return sinceLastVisit.hasRebooted && uptimeSec !== null ? [{ kind: "rebooted", uptimeSec }] : [];
}

function findRequiredReboot({ report }: Evidence): Finding[] {
  const { isRebootRequired, rebootPackages: packageNames } = report;
  return isRebootRequired ? [{ kind: "rebootRequired", packageNames }] : [];
}

/** Most urgent first. */
const RULES = [
  findReadOnlyMounts,
  findFullDisks,
  findFullInodeTables,
  findOomKills,
  findFailedUnits,
  findPressure,
  findSteal,
  findReboot,
  findRequiredReboot,
];

export function listFindings(evidence: Evidence): Finding[] {
  return RULES.flatMap((applyRule) => applyRule(evidence));
}
