import type { Services } from "~/stores/create-services";
import { waitUntil } from "./wait-until";

/** Opens a file as the browser does, and resolves once it has loaded or failed. */
export async function openEditor(services: Services, serverId: string, path: string) {
  services.openFileStore.getState().openFile("screen", { serverId, path, attributes: null });
  const editor = await waitUntil(() => services.openFileStore.getState().screen);
  const { getState } = editor.store;
  await waitUntil(() => !getState().isBusy);

  function reviewText(text: string): Promise<void> {
    editor.applyChanges(getState().revision, [
      { from: 0, to: getState().draft.length, insert: text },
    ]);
    return editor.reviewChanges("draft");
  }

  return {
    ...editor,
    getState,
    reviewText,
    saveText: (text: string, usesSudo?: boolean) =>
      reviewText(text).then(() => editor.saveReviewedChanges(usesSudo)),
  };
}
