// Builds the Hermes bundles and the native projects without a platform SDK, and checks them.
import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const OUTPUT_DIRECTORY = "build/phone";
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
  const directoryPath = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const bundleName = readdirSync(directoryPath).find((name) => name.endsWith(".hbc"));
  if (!bundleName) throw new Error(`${directoryPath} holds no Hermes bundle`);

  const bundlePath = join(directoryPath, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

  const forbiddenSource = sources.find((source) => /^\/?(dev|test|__tests__)\//.test(source));
  if (forbiddenSource) throw new Error(`the ${platform} bundle holds ${forbiddenSource}`);

  const missingPackage = REQUIRED_PACKAGES.find(
    (name) => !sources.some((source) => source.includes(`node_modules/${name}/`))
  );
  if (missingPackage) throw new Error(`the ${platform} bundle lacks ${missingPackage}`);

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`the ${platform} bundle has ${size} bytes, limit ${MAX_BUNDLE_BYTES}`);
  }
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`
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
  "--platform",
  "android",
  "--platform",
  "ios",
  "--source-maps",
  "--output-dir",
  OUTPUT_DIRECTORY,
]);
checkBundle("android");
checkBundle("ios");
checkPrebuild();
