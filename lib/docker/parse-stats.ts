import { z } from "zod";
import { containerIdSchema } from "./container";
import { parseRecords } from "./parse-records";

const SIZE_PATTERN = /^([\d.]+(?:e\+\d+)?)\s*([kmgtp]?)(i?)b$/;
const SIZE_PREFIXES = ["", "k", "m", "g", "t", "p"];

type BytePair = [number, number];

/** One row of `docker stats`. A value is null when the daemon does not report it. */
export interface ContainerStats {
  /** 100 for each fully used core. */
  cpuPct: number | null;
  /** Used and limit. */
  memUsage: BytePair | null;
  /** Received and sent. */
  networkIo: BytePair | null;
  /** Read and written. */
  blockIo: BytePair | null;
}

/** The row of a container that is removed during the measurement has no id. */
const optionalIdSchema = containerIdSchema.catch("");

const rowSchema = z.union([
  z.object({
    ID: optionalIdSchema,
    CPUPerc: z.string(),
    MemUsage: z.string().optional(),
    NetIO: z.string().optional(),
    BlockIO: z.string().optional(),
  }),
  z
    .object({
      id: optionalIdSchema,
      cpu_percent: z.string(),
      mem_usage: z.string(),
      net_io: z.string(),
      block_io: z.string(),
    })
    .transform((row) => ({
      ID: row.id,
      CPUPerc: row.cpu_percent,
      MemUsage: row.mem_usage,
      NetIO: row.net_io,
      BlockIO: row.block_io,
    })),
]);

/** "1.5MiB" is in powers of 1024, and "1.5MB" in powers of 1000. */
function parseSize(sizeText: string): number | null {
  const [, value, prefix = "", binaryMark] = SIZE_PATTERN.exec(sizeText.trim().toLowerCase()) ?? [];
  if (value === undefined) return null;
  return Math.round(Number(value) * (binaryMark ? 1024 : 1000) ** SIZE_PREFIXES.indexOf(prefix));
}

function parseSizePair(pairText = ""): BytePair | null {
  const [first = null, second = null] = pairText.split("/").map(parseSize);
  return first === null || second === null ? null : [first, second];
}

/** Parses the output of `docker stats` into a map by container id. */
export function parseStats(statsOutput: string): Map<string, ContainerStats> {
  return new Map(
    parseRecords(statsOutput, rowSchema).map((row) => {
      const cpuPct = parseFloat(row.CPUPerc);
      const memUsage = parseSizePair(row.MemUsage);
      const stats = {
        cpuPct: Number.isNaN(cpuPct) ? null : cpuPct,
        // A host without the memory cgroup reports a limit of 0.
        memUsage: memUsage?.[1] ? memUsage : null,
        networkIo: parseSizePair(row.NetIO),
        blockIo: parseSizePair(row.BlockIO),
      };
      return [row.ID, stats];
    })
  );
}
