import type { TFunction } from "i18next";
import { countResults, isRunActive, type ServerResult, type SnippetRun } from "./snippet-run";

const PROGRESS_COUNT_NAMES = ["finished", "running", "queued"] as const;

export const OUTCOME_CATEGORIES = ["succeeded", "failed", "unknown", "stopped"] as const;

/** "Exit 0" or "Running". */
export function describeResult({ status, exitCode }: ServerResult, t: TFunction): string {
  if (status !== "exited") return t(`snippets.status.${status}`);
  return exitCode === null
    ? t("snippets.status.unknown")
    : t("snippets.status.exited", { exitCode });
}

/** "2 finished · 1 running" or "2 succeeded · 1 failed". A run on one server reads as its result. */
export function describeRun(run: SnippetRun, t: TFunction): string {
  const [firstResult] = run.results;
  if (firstResult && run.results.length === 1) return describeResult(firstResult, t);

  const categoryCounts = countResults(run);
  const finished = run.results.length - categoryCounts.running - categoryCounts.queued;
  const counts = { ...categoryCounts, finished };

  return [...(isRunActive(run) ? PROGRESS_COUNT_NAMES : OUTCOME_CATEGORIES)]
    .filter((name) => counts[name] > 0)
    .map((name) => t(`snippets.counts.${name}`, { value: counts[name] }))
    .join(" · ");
}
