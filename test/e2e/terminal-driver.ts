import { expect, type Page } from "@playwright/test";
import { test as previewTest } from "./preview-app";
import { createTouchDriver } from "./touch-driver";

function createTerminalDriver(page: Page) {
  const frame = page.locator("iframe:visible").last().contentFrame();
  const screen = frame.locator(".xterm-rows");

  return {
    screen,
    selectWord: async (text: string) => (await createTouchDriver(page)).selectWord(frame, text),

    async waitForPrompt(): Promise<void> {
      await expect(screen).toHaveText(/\$\s*$/);
      await expect(frame.getByRole("textbox")).toBeFocused();
    },

    async runCommand(command: string): Promise<void> {
      await page.keyboard.insertText(command);
      await page.keyboard.press("Enter");
    },
  };
}

/** The preview's `test`, with `terminal` to drive the visible terminal page. */
export const test = previewTest.extend<{ terminal: ReturnType<typeof createTerminalDriver> }>({
  hasTouch: true,
  terminal: async ({ context, page }, provide) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await provide(createTerminalDriver(page));
  },
});
