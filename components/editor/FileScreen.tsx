import { Redirect } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";
import { Screen } from "~/components/ui/Screen";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useServices } from "~/hooks/useServices";
import { type FileEditor, hasUnsavedEdits } from "~/stores/files/file-editor";
import { FileView } from "./FileView";

function OpenFileScreen({ editor }: { editor: FileEditor }) {
  const { closeFile } = useServices().openFileStore.getState();
  useDiscardGuard(useStore(editor.store, hasUnsavedEdits));
  useEffect(() => () => closeFile(editor), [closeFile, editor]);

  return (
    <Screen>
      <FileView editor={editor} presentation="screen" />
    </Screen>
  );
}

export function FileScreen() {
  const editor = useStore(useServices().openFileStore, (state) => state.screen);
  return editor ? <OpenFileScreen key={editor.id} editor={editor} /> : <Redirect href="/files" />;
}
