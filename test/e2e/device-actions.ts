import type { FileChooser, Page } from "@playwright/test";
import type { PreviewApp } from "./preview-app";

export async function enterPin(app: PreviewApp, pin: string): Promise<void> {
  for (const digit of pin) await app.pressControl(digit);
}

/** Moves the app to the background and back. */
export async function switchAppAndReturn(page: Page): Promise<void> {
  for (const isHidden of [true, false]) {
    await page.evaluate((value) => {
      Object.defineProperty(document, "hidden", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, isHidden);
  }
}

/** Makes the next file picker return `files`. */
export function queuePickedFiles(page: Page, files: Parameters<FileChooser["setFiles"]>[0]): void {
  page.once("filechooser", (fileChooser) => fileChooser.setFiles(files));
}
