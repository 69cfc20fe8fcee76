import type { FrameLocator, Page } from "@playwright/test";

interface TouchPoint {
  x: number;
  y: number;
}

/** Touch gestures, of which Playwright itself has only the tap. */
export async function createTouchDriver(page: Page) {
  const devTools = await page.context().newCDPSession(page);

  async function sendTouch(
    type: "touchStart" | "touchMove" | "touchEnd",
    ...touchPoints: TouchPoint[]
  ): Promise<void> {
    await devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  async function startLeftSwipe({ x, y }: TouchPoint): Promise<void> {
    await sendTouch("touchStart", { x, y });
    for (const distance of [20, 40, 80, 160]) {
      await sendTouch("touchMove", { x: x - distance, y });
    }
  }

  return {
    startLeftSwipe,

    /** Moves each finger from its start point to its end point. */
    async dragFingers(startPoints: TouchPoint[], endPoints: TouchPoint[]): Promise<void> {
      await sendTouch("touchStart", ...startPoints);
      await sendTouch("touchMove", ...endPoints);
      await sendTouch("touchEnd");
    },

    async swipeLeft(startPoint: TouchPoint): Promise<void> {
      await startLeftSwipe(startPoint);
      await sendTouch("touchEnd");
    },

    /** Long-presses the first word of the terminal's last span that contains `text`. */
    async selectWord(terminalPage: Page | FrameLocator, text: string): Promise<void> {
      const bounds = await terminalPage.locator(".xterm-rows").getByText(text).last().boundingBox();
      if (!bounds) throw new Error(`the terminal does not show ${text}`);

      await sendTouch("touchStart", { x: bounds.x + 12, y: bounds.y + bounds.height / 2 });
      await terminalPage.locator(".selection-handle").first().waitFor();
      await sendTouch("touchEnd");
    },
  };
}
