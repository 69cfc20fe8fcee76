const MILLIDEGREES_PER_DEGREE = 1000;
const MAX_PLAUSIBLE_TEMPERATURE_C = 150;

export interface SystemInfo {
  osName: string | null;
  kernel: string | null;
}

function parseDecimals(text: string): number[] {
  return (text.match(/-?\d{1,20}(\.\d+)?/g) ?? []).map(Number);
}

/** Parses `/proc/loadavg`. */
export function parseLoadAverages(loadavg: string) {
  const [load1 = 0, load5 = 0, load15 = 0] = parseDecimals(loadavg);
  return { load1, load5, load15 };
}

/** Parses `/proc/uptime`. */
export function parseUptimeSec(uptime: string): number | null {
  return parseDecimals(uptime)[0] ?? null;
}

/** Returns the first plausible value among sensor values in millidegrees Celsius. */
export function parseTemperatureC(sensorValues: string): number | null {
  const temperatures = parseDecimals(sensorValues).map((value) => value / MILLIDEGREES_PER_DEGREE);
  return temperatures.find((value) => value >= 1 && value <= MAX_PLAUSIBLE_TEMPERATURE_C) ?? null;
}

/** Parses the `PRETTY_NAME` line of `/etc/os-release` and the output of `uname -sr`. */
export function parseSystemInfo(osRelease: string, uname: string): SystemInfo {
  const [, , prettyName] = /^PRETTY_NAME=(["']?)(.{1,100})\1$/m.exec(osRelease) ?? [];
  const kernel = uname.trim().slice(0, 100) || null;
  return { osName: prettyName ?? kernel?.split(" ")[0] ?? null, kernel };
}

/** "Debian 12" for "Debian GNU/Linux 12 (bookworm)". */
export function shortenOsName(osName: string): string {
  return osName.replace(/ GNU\/Linux| \(.*\)$/g, "");
}
