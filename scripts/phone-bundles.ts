import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

export const OUTPUT_DIRECTORY = "build/phone";
export const PLATFORMS = ["android", "ios"];

const PACKAGE_DIRECTORY_PATTERN = /^\/?(.*node_modules\/((?:@[^/]+\/)?[^/.][^/]*))\//;

/** Reads the Hermes bundle that `expo export` has written for `platform`, and its source map. */
export function readPhoneBundle(platform: string) {
  const directoryPath = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const bundleName = readdirSync(directoryPath).find((name) => name.endsWith(".hbc"));
  if (!bundleName) throw new Error(`${directoryPath} holds no Hermes bundle`);

  const bundlePath = join(directoryPath, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

  const packageDirectoriesByName = new Map<string, string>();
  for (const source of sources) {
    const [, packageDirectory, name] = PACKAGE_DIRECTORY_PATTERN.exec(source) ?? [];
    if (packageDirectory && name) packageDirectoriesByName.set(name, packageDirectory);
  }
  return { byteCount: statSync(bundlePath).size, sources, packageDirectoriesByName };
}
