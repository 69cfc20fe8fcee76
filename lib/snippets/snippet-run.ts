import { z } from "zod";
import type { ErrorCode } from "~/lib/errors/app-error";
import en from "~/locales/en.json";
import type { RunOutput } from "./run-output";
import type { Snippet } from "./snippet";

const storedErrorSchema = z.object({
  code: z
    .custom<ErrorCode>((code) => typeof code === "string" && code in en.errors)
    .catch("unknown"),
  message: z.string(),
  options: z.object({
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    jumpHost: z.object({ id: z.string(), name: z.string() }).optional(),
  }),
});

const serverResultSchema = z.object({
  serverId: z.string(),
  /** "failed": the command did not start. "skipped": the run was stopped while it was queued. */
  status: z.enum([
    "queued",
    "connecting",
    "running",
    "exited",
    "failed",
    "unknown",
    "stopped",
    "skipped",
  ]),
  startedAt: z.iso.datetime().nullable(),
  durationMs: z.number().nullable(),
  exitCode: z.int().nullable(),
  error: storedErrorSchema.nullable(),
});

/** One start of a snippet, with the command as it was then and a result for each server. */
export const snippetRunSchema = z.object({
  id: z.string(),
  snippetId: z.string(),
  command: z.string(),
  usesSudo: z.boolean(),
  startedAt: z.iso.datetime(),
  results: z.array(serverResultSchema),
});

export type ServerResult = z.infer<typeof serverResultSchema>;
export type SnippetRun = z.infer<typeof snippetRunSchema>;
export type ResultCategory = "queued" | "running" | "succeeded" | "failed" | "unknown" | "stopped";

export interface RunSnapshot {
  run: SnippetRun;
  /** By server id, for each server that printed something. Null once the history has evicted them. */
  outputs: Record<string, RunOutput> | null;
}

const CATEGORIES_BY_STATUS = {
  queued: "queued",
  connecting: "running",
  running: "running",
  failed: "failed",
  unknown: "unknown",
  stopped: "stopped",
  skipped: "stopped",
} as const;

export function createSnippetRun(
  { id, command, usesSudo }: Snippet,
  serverIds: string[]
): SnippetRun {
  return {
    id: crypto.randomUUID(),
    snippetId: id,
    command,
    usesSudo,
    startedAt: new Date().toISOString(),
    results: [...new Set(serverIds)].map((serverId) => ({
      serverId,
      status: "queued",
      startedAt: null,
      durationMs: null,
      exitCode: null,
      error: null,
    })),
  };
}

export function getResultCategory({ status, exitCode }: ServerResult): ResultCategory {
  if (status !== "exited") return CATEGORIES_BY_STATUS[status];
  if (exitCode === null) return "unknown";
  return exitCode === 0 ? "succeeded" : "failed";
}

export function filterResults(run: SnippetRun, category: ResultCategory): ServerResult[] {
  return run.results.filter((result) => getResultCategory(result) === category);
}

export function countResults(run: SnippetRun): Record<ResultCategory, number> {
  const counts = { queued: 0, running: 0, succeeded: 0, failed: 0, unknown: 0, stopped: 0 };
  for (const result of run.results) counts[getResultCategory(result)] += 1;
  return counts;
}

function isResultPending(result: ServerResult): boolean {
  const category = getResultCategory(result);
  return category === "queued" || category === "running";
}

export function isRunActive(run: SnippetRun): boolean {
  return run.results.some(isResultPending);
}

/** Returns the category that most needs the user's attention. */
export function getRunCategory(run: SnippetRun) {
  if (isRunActive(run)) return "running";

  const counts = countResults(run);
  return (
    (["failed", "unknown", "stopped"] as const).find((name) => counts[name] > 0) ?? "succeeded"
  );
}

/** Returns the run as it must read if the app ends before the pending results arrive. */
export function markPendingAsUnknown(run: SnippetRun): SnippetRun {
  return {
    ...run,
    results: run.results.map((result) =>
      isResultPending(result) ? { ...result, status: "unknown" } : result
    ),
  };
}

/** Removes the results and outputs of each server for which `isRetained` returns false. */
export function retainServers(
  { run, outputs }: RunSnapshot,
  isRetained: (serverId: string) => boolean
): RunSnapshot {
  return {
    run: { ...run, results: run.results.filter(({ serverId }) => isRetained(serverId)) },
    outputs:
      outputs && Object.fromEntries(Object.entries(outputs).filter(([id]) => isRetained(id))),
  };
}
