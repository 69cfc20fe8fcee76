// Bundles each webview/<name>/main.ts, with its CSS and fonts, into webview/generated/<name>.ts.
import { existsSync, mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { buildSync } from "esbuild";
import { COLORS } from "~/lib/theme";

const OUTPUT_DIRECTORY = "webview/generated";

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'";

const COLOR_VARIABLES = Object.entries(COLORS)
  .map(([name, value]) => `--${name}:${value}`)
  .join(";");

function buildPage(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    outdir: OUTPUT_DIRECTORY,
    write: false,
    bundle: true,
    minify: true,
    target: ["safari16.4", "chrome90"],
    loader: { ".woff2": "dataurl" },
  });
  const getOutput = (extension: string) =>
    outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? "";

  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>:root{color-scheme:dark;background:var(--background);${COLOR_VARIABLES}}${getOutput(".css")}</style>
</head><body><script>${getOutput(".js")}</script></body></html>`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const pageName of readdirSync("webview")) {
  const entryPath = `webview/${pageName}/main.ts`;
  if (!existsSync(entryPath)) continue;

  // Inside a function, Hermes leaves the string in the bytecode file until the page first opens.
  const moduleSource = `export const getPageHtml = (): string => ${JSON.stringify(buildPage(entryPath))};\n`;
  writeFileSync(`${OUTPUT_DIRECTORY}/${pageName}.ts`, moduleSource);
}
