import type { BaseServices } from "~/stores/create-base-services";
import { createBcryptStore } from "./bcrypt-store";
import { createKeyring } from "./create-keyring";
import { createKeyStore } from "./key-store";

export type KeyServices = ReturnType<typeof createKeyServices>;

/** The saved keys and their decryption. It needs no connection, because logins depend on it. */
export function createKeyServices(base: BaseServices) {
  const bcryptStore = createBcryptStore();
  const parser = base.adapters.createKeyParser(bcryptStore.getState().deriveBcryptKey);

  return {
    bcryptStore,
    keyStore: createKeyStore(base.documentStorage),
    keyring: createKeyring(base, parser),
  };
}
