import { chmodSync, mkdtempSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { registerCleanup } from "./cleanup";

/** Creates a directory that other accounts can enter, and that the next cleanup removes. */
export function createTemporaryDirectory(): string {
  const directoryPath = realpathSync(mkdtempSync(join(tmpdir(), "hostglass-")));
  chmodSync(directoryPath, 0o755);
  registerCleanup(() => rmSync(directoryPath, { recursive: true, force: true, maxRetries: 3 }));
  return directoryPath;
}
