import { useEffect, useRef, useState } from "react";
import type { DirectoryEntry } from "~/lib/files/directory-entries";
import type { FileBrowser } from "~/stores/files/file-browser";
import { useAsyncAction } from "./useAsyncAction";

/** Counts what `entries` hold, and deletes them on request. Unmounting stops both. */
export function useEntryDeletion(
  browser: FileBrowser,
  entries: DirectoryEntry[],
  onDeleted: () => void
) {
  const controllerRef = useRef(new AbortController());
  const [count, setCount] = useState<{ value?: number; error?: unknown }>({});

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    browser.countDescendants(entries, controller.signal).then(
      (value) => setCount({ value }),
      (error: unknown) => controller.signal.aborted || setCount({ error })
    );
    return () => controller.abort();
  }, [browser, entries]);

  const deletion = useAsyncAction(async () => {
    await browser.deleteEntries(entries, controllerRef.current.signal);
    onDeleted();
  });

  return { ...deletion, descendantCount: count.value, error: deletion.error ?? count.error };
}
