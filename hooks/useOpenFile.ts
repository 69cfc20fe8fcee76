import { useRouter } from "expo-router";
import { type FileEditor, hasUnsavedEdits, type RemoteFile } from "~/stores/files/file-editor";
import type { FilePresentation } from "~/stores/files/open-file-store";
import { useDiscardConfirmation } from "./useDiscardGuard";
import { useServices } from "./useServices";

/** Returns a function that runs `action`, after a confirmation when `editor` has unsaved edits. */
export function useDraftGuard() {
  const confirmDiscard = useDiscardConfirmation();

  return async function runAfterConfirmation(
    editor: FileEditor | null,
    action: () => unknown
  ): Promise<void> {
    if (!editor || !hasUnsavedEdits(editor.store.getState()) || (await confirmDiscard())) action();
  };
}

export function useOpenFile(presentation: FilePresentation) {
  const router = useRouter();
  const { openFileStore } = useServices();
  const runAfterConfirmation = useDraftGuard();

  return (remoteFile: RemoteFile) =>
    runAfterConfirmation(openFileStore.getState()[presentation], () => {
      // The router decodes a parameter twice, so a path cannot be part of the URL.
      openFileStore.getState().openFile(presentation, remoteFile);
      if (presentation === "screen") router.navigate("/file");
    });
}
