import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type MetricSample, metricSampleSchema } from "~/lib/metrics/metric-sample";
import type { PollResult } from "~/lib/metrics/metrics-sampler";
import type { SystemInfo } from "~/lib/metrics/parse-system";
import { appendSample } from "~/lib/metrics/sample-history";
import type { DocumentStorage } from "~/lib/storage/document-storage";

const lastKnownMetricsSchema = z.object({
  latestSample: metricSampleSchema,
  systemInfo: z.object({ osName: z.string().nullable(), kernel: z.string().nullable() }).nullable(),
});

export interface ServerMetrics {
  /** The last 60 samples of this run of the app, oldest first. */
  samples: MetricSample[];
  /** After a restart, this is the last-known sample. */
  latestSample: MetricSample | null;
  systemInfo: SystemInfo | null;
}

function getDocumentKey(serverId: string): string {
  return `metrics.${serverId}`;
}

/** One store for each server, loaded on first use, so the cost of a sample is constant. */
export function createMetricsStores(storage: DocumentStorage) {
  const stores = new Map<string, StoreApi<ServerMetrics>>();

  function loadMetrics(serverId: string): ServerMetrics {
    const lastKnownMetrics = storage.loadDocument(getDocumentKey(serverId), lastKnownMetricsSchema);
    return { samples: [], latestSample: null, systemInfo: null, ...lastKnownMetrics };
  }

  function getStore(serverId: string): StoreApi<ServerMetrics> {
    const store = stores.get(serverId) ?? createStore(() => loadMetrics(serverId));
    stores.set(serverId, store);
    return store;
  }

  return {
    getStore,

    addResult(serverId: string, { sample, systemInfo, isBaseline }: PollResult): void {
      const store = getStore(serverId);
      const lastKnownMetrics = { latestSample: sample, systemInfo };
      store.setState(({ samples }) => ({
        ...lastKnownMetrics,
        samples: appendSample(samples, sample),
      }));

      const key = getDocumentKey(serverId);
      if (!isBaseline && storage.isWritable(key)) storage.saveDocument(key, lastKnownMetrics);
    },

    clearMetrics(serverId: string): void {
      storage.deleteDocument(getDocumentKey(serverId));
      stores.get(serverId)?.setState(loadMetrics(serverId));
    },
  };
}
