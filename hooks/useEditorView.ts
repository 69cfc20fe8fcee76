import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { getBaseName } from "~/lib/files/remote-path";
import { createEditorView, type EditorView } from "~/stores/files/editor-view";
import type { FileEditor } from "~/stores/files/file-editor";
import { useAppStatus } from "./useAppStatus";
import { useHasOpenSheet } from "./useHasOpenSheet";
import { useServices } from "./useServices";

/** Returns a view of `editor` that takes input only while the user edits and the app is unlocked. */
export function useEditorView(editor: FileEditor): EditorView {
  const [view] = useState(() => createEditorView(editor));
  const { isLocked } = useAppStatus();
  const hasOpenSheet = useHasOpenSheet();
  const wrapsLines = useStore(useServices().filePreferenceStore, (state) => state.wrapsLines);
  const loadCount = useStore(view.pageStore, (state) => state.loadCount);
  const isEditing = useStore(editor.store, (state) => state.isEditing);
  const isBusy = useStore(editor.store, (state) => state.isBusy);
  const isEditable = isEditing && !isBusy && !isLocked;
  const label = getBaseName(editor.path);

  useEffect(() => view.watchDraft(), [view]);

  useEffect(() => {
    if (loadCount > 0) {
      view.postMessage({ type: "configure", options: { isEditable, wrapsLines, label } });
    }
  }, [isEditable, label, loadCount, view, wrapsLines]);

  useEffect(() => {
    if (isEditing) view.runCommand("focus");
  }, [isEditing, view]);

  useEffect(() => {
    if (hasOpenSheet) view.runCommand("blur");
  }, [hasOpenSheet, view]);

  return view;
}
