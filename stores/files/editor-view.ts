import { createStore } from "zustand/vanilla";
import type { WebViewHandle } from "~/lib/adapters";
import {
  type EditorCommand,
  type EditorMessage,
  parseEditorEvent,
} from "~/lib/editor/page-messages";
import { detectSyntax } from "~/lib/editor/syntax";
import type { FileEditor } from "./file-editor";

export type EditorView = ReturnType<typeof createEditorView>;

/** The app's end of one editor page. */
export function createEditorView(editor: FileEditor) {
  /** `loadCount` increases each time the page loads, as after the OS has ended its process. */
  const pageStore = createStore(() => ({ loadCount: 0, matchIndex: -1, matchCount: 0 }));
  let webView: WebViewHandle | null = null;

  const postMessage = (message: EditorMessage) => webView?.postMessage(JSON.stringify(message));

  function sendDraft(): void {
    const { draft, revision } = editor.store.getState();
    postMessage({ type: "load", revision, text: draft, syntax: detectSyntax(editor.path, draft) });
  }

  return {
    pageStore,
    postMessage,

    /** Sends the draft each time that the app replaces it, until the returned function is called. */
    watchDraft: () =>
      editor.store.subscribe(({ revision }, previousState) => {
        if (revision !== previousState.revision) sendDraft();
      }),

    runCommand(command: EditorCommand): void {
      if (command === "focus") webView?.requestFocus();
      postMessage({ type: "command", command });
    },

    setWebView(handle: WebViewHandle | null): void {
      webView = handle;
    },

    handleMessage(json: string): void {
      const event = parseEditorEvent(json);
      switch (event?.type) {
        case "ready":
          sendDraft();
          return pageStore.setState(({ loadCount }) => ({ loadCount: loadCount + 1 }));
        case "change":
          return editor.applyChanges(event.revision, event.changes);
        case "searchResult":
          return pageStore.setState({ matchIndex: event.matchIndex, matchCount: event.matchCount });
      }
    },
  };
}
