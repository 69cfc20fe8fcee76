import { createStore } from "zustand/vanilla";
import { isWithinPath } from "~/lib/files/remote-path";
import {
  createFileEditor,
  type FileEditor,
  type FileEditorDependencies,
  hasUnsavedEdits,
  type RemoteFile,
} from "./file-editor";

/** "pane" is the right half of the Files tab on a wide window. */
export type FilePresentation = "screen" | "pane";

interface OpenFileState extends Record<FilePresentation, FileEditor | null> {
  openFile(presentation: FilePresentation, remoteFile: RemoteFile): void;
  closeFile(editor: FileEditor): void;
  movePaneToScreen(): void;
  /** Closes a pane without edits whose file is at or below one of `paths`. */
  closePaneWithin(serverId: string, paths: string[]): void;
}

export type OpenFileStore = ReturnType<typeof createOpenFileStore>;

export function createOpenFileStore(dependencies: FileEditorDependencies) {
  return createStore<OpenFileState>((set, get) => ({
    screen: null,
    pane: null,

    openFile(presentation, remoteFile) {
      const editor = createFileEditor(dependencies, remoteFile);
      void editor.loadFile();
      set({ [presentation]: editor });
    },

    closeFile(editor) {
      if (get().screen === editor) set({ screen: null });
      if (get().pane === editor) set({ pane: null });
    },

    movePaneToScreen: () => set({ screen: get().pane, pane: null }),

    closePaneWithin(serverId, paths) {
      const { pane } = get();
      if (pane?.serverId !== serverId || hasUnsavedEdits(pane.store.getState())) return;
      if (paths.some((path) => isWithinPath(pane.path, path))) set({ pane: null });
    },
  }));
}
