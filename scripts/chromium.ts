import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns Playwright's options for the browser in `CHROMIUM_PATH`, or for the one on `PATH`. */
export function getChromiumLaunchOptions() {
  const candidatePaths = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((directoryPath) => PROGRAM_NAMES.map((name) => join(directoryPath, name)));

  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error("missing prerequisite: chromium on PATH, or CHROMIUM_PATH");
  return { executablePath };
}
