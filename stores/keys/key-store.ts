import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { type SshKey, sshKeySchema } from "~/lib/keys/ssh-key";
import type { DocumentStorage } from "~/lib/storage/document-storage";

const DOCUMENT_KEY = "keys";

interface KeyState {
  /** Oldest first. */
  keys: SshKey[];
  findKey(keyId: string | null): SshKey | undefined;
  addKey(key: SshKey): void;
  renameKey(keyId: string, name: string): void;
  removeKey(keyId: string): void;
}

/** The public records of the saved keys. Use `keyActions` for a change that affects a private key. */
export function createKeyStore(storage: DocumentStorage) {
  return createStore<KeyState>((set, get) => {
    function saveKeys(keys: SshKey[]): void {
      storage.saveDocument(DOCUMENT_KEY, keys);
      set({ keys });
    }

    return {
      keys: storage.loadDocument(DOCUMENT_KEY, z.array(sshKeySchema)) ?? [],
      findKey: (keyId) => get().keys.find((key) => key.id === keyId),
      addKey: (key) => saveKeys([...get().keys, key]),
      renameKey: (keyId, name) =>
        saveKeys(get().keys.map((key) => (key.id === keyId ? { ...key, name } : key))),
      removeKey: (keyId) => saveKeys(get().keys.filter((key) => key.id !== keyId)),
    };
  });
}
