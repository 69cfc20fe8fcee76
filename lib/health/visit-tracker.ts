import { z } from "zod";
import type { DocumentStorage } from "~/lib/storage/document-storage";

/** A longer pause between two reads starts a new visit. */
const VISIT_TIMEOUT_MS = 30 * 60_000;

const bootCountersSchema = z.object({ bootId: z.string(), oomKillCount: z.number().nullable() });

/** `oomKillCount` counts from the boot, and is null before Linux 4.13. */
export type BootCounters = z.infer<typeof bootCountersSchema>;

export interface VisitEvents {
  hasRebooted: boolean;
  oomKillCount: number;
}

const NO_EVENTS: VisitEvents = { hasRebooted: false, oomKillCount: 0 };

function addEvents(
  events: VisitEvents,
  previous: BootCounters,
  current: BootCounters
): VisitEvents {
  const hasRebooted = previous.bootId !== current.bootId;
  const currentCount = current.oomKillCount ?? 0;
  const previousCount = hasRebooted ? 0 : (previous.oomKillCount ?? currentCount);
  return {
    hasRebooted: events.hasRebooted || hasRebooted,
    oomKillCount: events.oomKillCount + Math.max(0, currentCount - previousCount),
  };
}

function getDocumentKey(serverId: string): string {
  return `health.${serverId}`;
}

/** Stores each server's last counters, and accumulates their changes until the visit ends. */
export function createVisitTracker(storage: DocumentStorage) {
  const visits = new Map<string, { events: VisitEvents; readAt: number }>();

  function getEvents(serverId: string): VisitEvents {
    const visit = visits.get(serverId);
    return visit && Date.now() - visit.readAt <= VISIT_TIMEOUT_MS ? visit.events : NO_EVENTS;
  }

  return {
    /** Returns the events since the end of the previous visit. */
    recordCounters(serverId: string, counters: BootCounters | null): VisitEvents {
      const earlierEvents = getEvents(serverId);
      if (!counters) return earlierEvents;

      const key = getDocumentKey(serverId);
      const previous = storage.loadDocument(key, bootCountersSchema);
      const events = previous ? addEvents(earlierEvents, previous, counters) : earlierEvents;
      if (storage.isWritable(key)) storage.saveDocument(key, counters);
      visits.set(serverId, { events, readAt: Date.now() });
      return events;
    },

    deleteVisit(serverId: string): void {
      visits.delete(serverId);
      storage.deleteDocument(getDocumentKey(serverId));
    },
  };
}
