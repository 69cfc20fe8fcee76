import { z } from "zod";
import { BYTES_PER_MEGABYTE } from "~/lib/byte-units";
import type { DocumentStorage } from "~/lib/storage/document-storage";
import { encodeUtf8 } from "~/lib/text/utf8";
import { type RunOutput, runOutputSchema, truncateOutputs } from "./run-output";
import type { SnippetRun } from "./snippet-run";

const INDEX_KEY = "snippetOutputIndex";
const MAX_RUN_BYTES = BYTES_PER_MEGABYTE;
const MAX_TOTAL_BYTES = 8 * BYTES_PER_MEGABYTE;

const outputsSchema = z.record(z.string(), runOutputSchema);
const entrySchema = z.object({ runId: z.string(), snippetId: z.string(), byteCount: z.int() });

type IndexEntry = z.infer<typeof entrySchema>;

function getOutputsKey(runId: string): string {
  return `snippetOutputs.${runId}`;
}

/** Returns the leading entries that together fit `MAX_TOTAL_BYTES`. */
function limitTotalSize(entries: IndexEntry[]): IndexEntry[] {
  let totalBytes = 0;
  return entries.filter(({ byteCount }) => {
    totalBytes += byteCount;
    return totalBytes <= MAX_TOTAL_BYTES;
  });
}

/** One document of outputs for each run, and an index, newest first, that bounds their total size. */
export function createOutputStorage(storage: DocumentStorage) {
  function loadIndex(): IndexEntry[] {
    return storage.loadDocument(INDEX_KEY, z.array(entrySchema)) ?? [];
  }

  function retainEntries(entries: IndexEntry[], retainedEntries: IndexEntry[]): void {
    const retainedIds = new Set(retainedEntries.map(({ runId }) => runId));
    for (const { runId } of entries) {
      if (!retainedIds.has(runId)) storage.deleteDocument(getOutputsKey(runId));
    }
    storage.saveDocument(INDEX_KEY, retainedEntries);
  }

  return {
    loadOutputs: (runId: string) => storage.loadDocument(getOutputsKey(runId), outputsSchema),

    saveOutputs({ id: runId, snippetId }: SnippetRun, outputs: Record<string, RunOutput>): void {
      const entries = loadIndex();
      if (![INDEX_KEY, getOutputsKey(runId)].every(storage.isWritable)) return;

      const storedOutputs = truncateOutputs(outputs, MAX_RUN_BYTES);
      const byteCount = encodeUtf8(JSON.stringify(storedOutputs)).length;
      const savedEntry = entries.find((entry) => entry.runId === runId);
      if (savedEntry) savedEntry.byteCount = byteCount;
      else entries.unshift({ runId, snippetId, byteCount });

      storage.saveDocument(getOutputsKey(runId), storedOutputs);
      retainEntries(entries, limitTotalSize(entries));
    },

    /** Deletes the outputs of each run of the snippet that is not in `retainedRuns`. */
    pruneOutputs(snippetId: string, retainedRuns: SnippetRun[]): void {
      const entries = loadIndex();
      const retainedEntries = entries.filter(
        (entry) =>
          entry.snippetId !== snippetId || retainedRuns.some(({ id }) => id === entry.runId)
      );
      if (retainedEntries.length < entries.length) retainEntries(entries, retainedEntries);
    },
  };
}
