// Writes assets/licenses.json, which the About screen shows. Run it after a dependency changes.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dependencies, devDependencies } from "~/package.json";

/** The development dependencies that the WebView pages bundle. */
const WEBVIEW_PACKAGE_PATTERN = /^(@xterm\/|@codemirror\/|@lezer\/|bcrypt-pbkdf$)/;

/** Joins the lines of each paragraph, so that the text wraps to the screen. */
function readLicenseText(path: string): string {
  const paragraphs = readFileSync(path, "utf8")
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).join("\n\n");
}

function describePackage(name: string) {
  const directoryPath = `node_modules/${name}`;
  const manifest = JSON.parse(readFileSync(`${directoryPath}/package.json`, "utf8"));
  const texts = readdirSync(directoryPath)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readLicenseText(`${directoryPath}/${fileName}`));

  return {
    name,
    license: manifest.license ?? manifest.licenses[0].type,
    text: texts.join("\n\n") || `https://www.npmjs.com/package/${name}`,
  };
}

const packageNames = [
  ...Object.keys(dependencies),
  ...Object.keys(devDependencies).filter((name) => WEBVIEW_PACKAGE_PATTERN.test(name)),
];
const licenses = [
  { name: "JetBrains Mono", license: "OFL-1.1", text: readLicenseText("assets/fonts/OFL.txt") },
  ...packageNames.sort().map(describePackage),
];
writeFileSync("assets/licenses.json", `${JSON.stringify(licenses, null, 2)}\n`);
