import { useEffect, useEffectEvent } from "react";
import { z } from "zod";
import { useServices } from "./useServices";

const DOCUMENT_KEY = "lastTab";

/** Stores each selected tab. On mount, it passes the previously stored one to `restoreTab`. */
export function useLastTab(routeName: string, restoreTab: (routeName: string) => void): void {
  const { documentStorage } = useServices();
  const handleRestore = useEffectEvent(restoreTab);

  useEffect(() => {
    const lastRouteName = documentStorage.loadDocument(DOCUMENT_KEY, z.string());
    if (lastRouteName) handleRestore(lastRouteName);
  }, [documentStorage]);

  useEffect(() => {
    if (documentStorage.isWritable(DOCUMENT_KEY)) {
      documentStorage.saveDocument(DOCUMENT_KEY, routeName);
    }
  }, [documentStorage, routeName]);
}
