import { LOCK_SECRET_KEY } from "~/lib/lock/lock-settings";
import type { BaseServices } from "./create-base-services";

/**
 * Deletes everything that the app has stored. The key-value store goes first, because a launch that
 * finds it empty erases again. `knownSecretKeys` covers a secure store whose index is unreadable.
 */
export async function eraseDeviceData(
  { adapters, secretStorage }: BaseServices,
  knownSecretKeys: string[] = []
): Promise<void> {
  adapters.keyValueStore.deleteAllItems();
  await secretStorage.deleteAllSecrets([...knownSecretKeys, LOCK_SECRET_KEY]);
  await adapters.localFiles.deleteAllDownloads();
  await adapters.localFiles.deleteTemporaryFiles();
}
