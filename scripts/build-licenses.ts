// Writes assets/licenses.json, which the About screen shows. It reads the bundles of build:phone.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dependencies, devDependencies } from "~/package.json";
import { PLATFORMS, readPhoneBundle } from "./phone-bundles";

/** The development dependencies that the WebView pages bundle. */
const WEBVIEW_PACKAGE_PATTERN = /^(@xterm\/|@codemirror\/|@lezer\/|bcrypt-pbkdf$)/;

function readManifest(packageDirectory: string) {
  return JSON.parse(readFileSync(`${packageDirectory}/package.json`, "utf8"));
}

/** Joins the lines of each paragraph, so that the text wraps to the screen. */
function readLicenseText(path: string): string {
  const paragraphs = readFileSync(path, "utf8")
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).join("\n\n");
}

function describePackage([name, packageDirectory]: [string, string]) {
  const manifest = readManifest(packageDirectory);
  const texts = readdirSync(packageDirectory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readLicenseText(`${packageDirectory}/${fileName}`));

  return {
    name,
    license: manifest.license ?? manifest.licenses[0].type,
    text: texts.join("\n\n") || `https://www.npmjs.com/package/${name}`,
  };
}

function listWebViewPackages(): Set<string> {
  const names = new Set(
    Object.keys(devDependencies).filter((name) => WEBVIEW_PACKAGE_PATTERN.test(name))
  );
  // The loop also visits the names that it adds.
  for (const name of names) {
    const manifest = readManifest(`node_modules/${name}`);
    Object.keys(manifest.dependencies ?? {}).forEach((dependency) => names.add(dependency));
  }
  return names;
}

// A direct dependency can ship native code without any module in a bundle.
const packageDirectoriesByName = new Map([
  ...[...Object.keys(dependencies), ...listWebViewPackages()].map(
    (name) => [name, `node_modules/${name}`] as const
  ),
  ...PLATFORMS.flatMap((platform) => [...readPhoneBundle(platform).packageDirectoriesByName]),
]);
const licenses = [
  { name: "JetBrains Mono", license: "OFL-1.1", text: readLicenseText("assets/fonts/OFL.txt") },
  ...[...packageDirectoriesByName].sort().map(describePackage),
];
writeFileSync("assets/licenses.json", `${JSON.stringify(licenses, null, 2)}\n`);
