import type { HostProfile } from "./host-profiles";

/** A higher rate than the kernel's 100 keeps a 300 ms interval from rounding coarsely. */
const TICKS_PER_SECOND = 1000;

/** Returns a smooth value from -1 to 1 that differs for each `seed`. */
function calculateNoise(timeSec: number, seed: number): number {
  return (
    0.55 * Math.sin(timeSec / 17 + seed) +
    0.3 * Math.sin(timeSec / 5 + 2 * seed) +
    0.15 * Math.sin(timeSec / 1.3 + 3 * seed)
  );
}

function buildMeminfo({ memTotalMB, memPct }: HostProfile, noise: number): string {
  const totalKB = memTotalMB * 1024;
  const availableKB = Math.round((totalKB * (100 - memPct - 2 * noise)) / 100);
  return `MemTotal: ${totalKB} kB\nMemAvailable: ${availableKB} kB\nSwapTotal: 2097152 kB\nSwapFree: 1974272 kB\n`;
}

function buildCpuLine(name: string, busySec: number, totalSec: number): string {
  const columnSecs = [
    busySec,
    0,
    0,
    0.98 * (totalSec - busySec),
    0.02 * (totalSec - busySec),
    0,
    0,
    0,
  ];
  return `${name} ${columnSecs.map((seconds) => Math.round(seconds * TICKS_PER_SECOND)).join(" ")}\n`;
}

function buildInterfaceLine(name: string, rxBytes: number, txBytes: number): string {
  return `${name}: ${Math.round(rxBytes)} 0 0 0 0 0 0 0 ${Math.round(txBytes)} 0 0 0 0 0 0 0\n`;
}

/** Returns a function that advances the host's counters to now, and returns its files by path. */
export function createMetricsSimulation(profile: HostProfile): () => Record<string, string> {
  const { coreCount, cpuPct } = profile;
  let previousTimeSec = Date.now() / 1000;
  let uptimeSec = profile.uptimeDays * 86_400;
  let coreBusySecs = Array.from({ length: coreCount }, () => 0);
  let rxBytes = 0;
  let txBytes = 0;

  return function generateMetricFiles() {
    const timeSec = Date.now() / 1000;
    const elapsedSec = timeSec - previousTimeSec;
    const getNoise = (seed: number) => calculateNoise(timeSec, cpuPct + seed);
    const amplitudePct = Math.min(cpuPct, 100 - cpuPct);
    const getCorePct = (index: number) =>
      cpuPct + amplitudePct * (0.65 * getNoise(0) + 0.3 * getNoise(index + 5));

    previousTimeSec = timeSec;
    uptimeSec += elapsedSec;
    coreBusySecs = coreBusySecs.map(
      (busySec, index) => busySec + (elapsedSec * getCorePct(index)) / 100
    );
    rxBytes += elapsedSec * profile.rxBps * (1 + 0.8 * getNoise(1));
    txBytes += elapsedSec * profile.txBps * (1 + 0.8 * getNoise(2));

    const totalBusySec = coreBusySecs.reduce((sum, busySec) => sum + busySec, 0);
    const coreLines = coreBusySecs.map((busySec, index) =>
      buildCpuLine(`cpu${index}`, busySec, uptimeSec)
    );
    const loads = [1 + 0.2 * getNoise(0), 0.85, 0.7].map((factor) =>
      ((factor * coreCount * cpuPct) / 100).toFixed(2)
    );

    return {
      "etc/os-release": `PRETTY_NAME="${profile.osName}"\n`,
      "proc/stat": buildCpuLine("cpu ", totalBusySec, coreCount * uptimeSec) + coreLines.join(""),
      "proc/meminfo": buildMeminfo(profile, getNoise(3)),
      "proc/loadavg": `${loads.join(" ")} 2/312 4200000\n`,
      "proc/uptime": `${uptimeSec.toFixed(2)} 0.00\n`,
      "proc/net/dev":
        buildInterfaceLine("eth0", rxBytes, txBytes) +
        buildInterfaceLine("docker0", 0.9 * txBytes, 0.9 * rxBytes),
      "sys/class/net/eth0/device": "",
      "sys/class/thermal/thermal_zone0/temp": `${(profile.temperatureC ?? 0) * 1000}\n`,
    };
  };
}
