import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { runCleanups } from "~/test/cleanup";
import { createTemporaryDirectory } from "~/test/temporary-directory";
import { type PreviewApp, test as previewTest } from "./preview-app";

function createFilesDriver(page: Page, app: PreviewApp, t: TFunction) {
  const frame = page.locator("iframe:visible").last().contentFrame();

  async function pressMenuItem(menuLabel: string, itemLabel: string): Promise<void> {
    await app.pressControl(menuLabel);
    await app.pressControl(itemLabel);
  }

  return {
    /** An empty directory for this test, which every demo server sees. */
    directoryPath: createTemporaryDirectory(),
    editorText: frame.getByRole("textbox"),
    pressMenuItem,
    openEntry: (name: string) => page.getByText(name, { exact: true }).first().click(),
    pressEntryAction: (name: string, itemLabel: string) =>
      pressMenuItem(t("files.entryActions", { name }), itemLabel),

    async goToPath(path: string): Promise<void> {
      await pressMenuItem(t("files.directoryActions"), t("files.goToPath.title"));
      await app.fillField(t("files.path"), path);
      await app.pressControl(t("files.open"));
      await page.getByText(t("files.goToPath.hint")).waitFor({ state: "detached" });
    },

    /** Starts editing, and types `text` at the end of the line that holds `lineText`. */
    async appendToLine(lineText: string, text: string): Promise<void> {
      await frame.getByText(lineText).first().waitFor();
      await app.pressControl(t("common.edit"));
      await frame.locator("[contenteditable=true] .cm-line", { hasText: lineText }).click();
      await page.keyboard.press("End");
      await page.keyboard.type(text);
    },
  };
}

/** The preview's `test`, which starts on the Files tab, with `files` to drive it. */
export const test = previewTest.extend<{ files: ReturnType<typeof createFilesDriver> }>({
  files: async ({ app, page, t }, provide) => {
    await app.openPath("/files");
    // The directory's menu lacks most of its items until the first listing arrives.
    await app.getControl(t("files.entryActions", { name: "config" })).waitFor();
    await provide(createFilesDriver(page, app, t));
    await runCleanups();
  },
});
