const KILOBYTES_PER_MEGABYTE = 1024;
const FIELD_PATTERN = /^(\w+):\s+(\d{1,20})/gm;

interface MemoryUsage {
  memUsedMB: number;
  memTotalMB: number;
  swapUsedMB: number;
  swapTotalMB: number;
}

export function parseMemory(meminfo: string): MemoryUsage {
  const fields = new Map(
    Array.from(meminfo.matchAll(FIELD_PATTERN), ([, name, value]) => [name, Number(value)])
  );
  const getMegabytes = (name: string) => (fields.get(name) ?? 0) / KILOBYTES_PER_MEGABYTE;

  const memTotalMB = getMegabytes("MemTotal");
  // Kernels before 3.14 have no MemAvailable, and LXC can report the host's value for it.
  const hasValidAvailable =
    fields.has("MemAvailable") && getMegabytes("MemAvailable") <= memTotalMB;
  const availableMB = hasValidAvailable
    ? getMegabytes("MemAvailable")
    : getMegabytes("MemFree") + getMegabytes("Buffers") + getMegabytes("Cached");

  return {
    memUsedMB: Math.max(0, memTotalMB - availableMB),
    memTotalMB,
    swapUsedMB: Math.max(0, getMegabytes("SwapTotal") - getMegabytes("SwapFree")),
    swapTotalMB: getMegabytes("SwapTotal"),
  };
}
