import { expect } from "@playwright/test";
import axe from "axe-core";
import { getDevPorts } from "~/dev/ports";
import { MAIN_SCREENS } from "~/test/e2e/main-screens";
import { test } from "~/test/e2e/preview-app";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

for (const [screenName, openScreen] of Object.entries(MAIN_SCREENS)) {
  test(`${screenName} has no WCAG violation`, async ({ app, page }) => {
    await openScreen(app);

    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(
      (runOnly) => window.axe.run({ runOnly, iframes: false }),
      WCAG_TAGS
    );

    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
    ).toEqual([]);
  });

  test(`${screenName} contacts only the preview and the bridge`, async ({ app, page }) => {
    const { preview, bridge } = getDevPorts();
    const hosts = new Set();
    page.on("request", (request) => hosts.add(new URL(request.url()).host));
    page.on("websocket", (webSocket) => hosts.add(new URL(webSocket.url()).host));

    await openScreen(app);

    expect(hosts).toEqual(new Set([`localhost:${preview}`, `127.0.0.1:${bridge}`]));
  });
}
