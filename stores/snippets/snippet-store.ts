import { z } from "zod";
import { createStore } from "zustand/vanilla";
import {
  type Snippet,
  snippetSchema,
  type SnippetSettings,
  sortSnippets,
} from "~/lib/snippets/snippet";
import type { DocumentStorage } from "~/lib/storage/document-storage";

const DOCUMENT_KEY = "snippets";

interface SnippetState {
  /** Sorted by title. */
  snippets: Snippet[];
  /** Replaces the snippet with `snippetId`. Without it, adds a snippet. */
  saveSnippet(settings: SnippetSettings, snippetId?: string): Snippet;
  removeSnippet(snippetId: string): void;
  clearDefaultServer(serverId: string): void;
}

/** The saved snippets. Use `snippetActions` for a change that affects their runs. */
export function createSnippetStore(storage: DocumentStorage) {
  return createStore<SnippetState>((set, get) => {
    function saveSnippets(snippets: Snippet[]): void {
      storage.saveDocument(DOCUMENT_KEY, snippets);
      set({ snippets });
    }

    function listOtherSnippets(snippetId: string): Snippet[] {
      return get().snippets.filter(({ id }) => id !== snippetId);
    }

    return {
      snippets: storage.loadDocument(DOCUMENT_KEY, z.array(snippetSchema)) ?? [],

      saveSnippet(settings, snippetId = crypto.randomUUID()) {
        const snippet = { ...settings, id: snippetId, updatedAt: new Date().toISOString() };
        saveSnippets(sortSnippets([...listOtherSnippets(snippetId), snippet]));
        return snippet;
      },

      removeSnippet: (snippetId) => saveSnippets(listOtherSnippets(snippetId)),

      clearDefaultServer(serverId) {
        const { snippets } = get();
        const usesServer = (snippet: Snippet) => snippet.defaultServerId === serverId;
        if (!snippets.some(usesServer)) return;

        saveSnippets(
          snippets.map((snippet) =>
            usesServer(snippet) ? { ...snippet, defaultServerId: null } : snippet
          )
        );
      },
    };
  });
}
