// Builds the Hermes bundles and the native projects without a platform SDK, and checks them.
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import LICENSES from "~/assets/licenses.json";
import { OUTPUT_DIRECTORY, PLATFORMS, readPhoneBundle } from "./phone-bundles";

const MAX_BUNDLE_BYTES = 9_000_000;
const REQUIRED_PACKAGES = ["ssh2", "react-native-quick-crypto", "react-native-tcp-socket"];
const PREBUILD_INPUTS = [
  "app.config.ts",
  "assets",
  "lib",
  "locales",
  "package.json",
  "tsconfig.json",
];

function runExpo(expoArguments: string[], cwd = "."): void {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  execFileSync(resolve("node_modules/.bin/expo"), expoArguments, { cwd, env, stdio: "inherit" });
}

function checkBundle(platform: string): void {
  const { byteCount, sources, packageDirectoriesByName } = readPhoneBundle(platform);

  const forbiddenSource = sources.find((source) => /^\/?(dev|test|__tests__)\//.test(source));
  if (forbiddenSource) throw new Error(`the ${platform} bundle holds ${forbiddenSource}`);

  const missingPackage = REQUIRED_PACKAGES.find((name) => !packageDirectoriesByName.has(name));
  if (missingPackage) throw new Error(`the ${platform} bundle lacks ${missingPackage}`);

  const unlistedPackage = [...packageDirectoriesByName.keys()].find(
    (packageName) => !LICENSES.some(({ name }) => name === packageName)
  );
  if (unlistedPackage) {
    throw new Error(`assets/licenses.json lacks ${unlistedPackage}: run npm run build:licenses`);
  }

  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`the ${platform} bundle has ${byteCount} bytes, limit ${MAX_BUNDLE_BYTES}`);
  }
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`
  );
}

function checkPrebuild(): void {
  const projectDirectory = mkdtempSync(join(tmpdir(), "hostglass-prebuild-"));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"));
    runExpo(["prebuild", "--no-install"], projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

runExpo([
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--source-maps",
  "--output-dir",
  OUTPUT_DIRECTORY,
]);
PLATFORMS.forEach(checkBundle);
checkPrebuild();
