import { expect } from "@playwright/test";
import { runCleanups } from "~/test/cleanup";
import { routeThroughProxy } from "~/test/e2e/route-through-proxy";
import { test } from "~/test/e2e/terminal-driver";
import { createTouchDriver } from "~/test/e2e/touch-driver";

test.afterEach(runCleanups);

test("acceptance 8: shows reconnecting, then open, after 5 s without a network", async ({
  app,
  context,
  page,
  terminal,
}) => {
  await app.openPath();
  const proxy = await routeThroughProxy(app, "web-01");
  await app.pressControl("Terminal", "tab");
  await app.pressControl(/web-01/);
  await terminal.waitForPrompt();

  await context.setOffline(true);
  proxy.cutConnections();
  await expect(app.getControl("web-01, Reconnecting", "radio")).toBeVisible();
  await page.waitForTimeout(5_000);
  proxy.restoreLink();
  await context.setOffline(false);

  await expect(app.getControl("web-01, Connected", "radio")).toBeVisible();
  await expect(terminal.screen).toHaveText(/web-01:~\$.*New shell.*web-01:~\$/);
});

test.describe("an open session", () => {
  test.beforeEach(async ({ app, terminal }) => {
    await app.openPath("/terminal");
    await app.pressControl(/web-01/);
    await terminal.waitForPrompt();
  });

  test("edits and saves a file in vi with the extra keys", async ({ app, page, terminal }) => {
    await terminal.runCommand(
      String.raw`F=$(mktemp); printf 'one\ntwo\n' >$F; vi $F; clear; paste -sd, $F; rm $F`
    );
    await expect(terminal.screen).toHaveText(/^one\s*two\s*~/);

    await app.pressControl("Down arrow");
    await app.pressControl("~");
    await expect(terminal.screen).toContainText("Two");
    await page.keyboard.type("A");
    for (const key of ["|", "/", "-", "Esc", "Up arrow", "~"]) await app.pressControl(key);
    await expect(terminal.screen).toContainText("onE");
    await terminal.runCommand(":wq");

    await expect(terminal.screen).toContainText("onE,Two|/-");
  });

  test("stty size follows a rotation", async ({ page, terminal }) => {
    const rows = terminal.screen.locator("> div");
    const portraitRowCount = await rows.count();
    await terminal.runCommand("while sleep 0.1; do stty size; done | uniq");

    await page.setViewportSize({ width: 844, height: 390 });

    await expect.poll(() => rows.count()).toBeLessThan(portraitRowCount);
    await expect(async () =>
      expect(await terminal.screen.innerText()).toMatch(
        new RegExp(`^${await rows.count()} 9\\d`, "m")
      )
    ).toPass();
  });

  test("replays the screen in Server detail without answering an old query", async ({
    app,
    terminal,
  }) => {
    await terminal.runCommand(String.raw`clear; printf '\e[c'; read -sd c; echo answered; cat -v`);
    await expect(terminal.screen).toHaveText("answered");

    await app.pressControl("Dashboard", "tab");
    await app.pressControl(/web-01/);
    await app.pressControl("Terminal", "tab");
    await expect(terminal.screen).toHaveText("answered");
    await app.pressControl("|");

    await expect(terminal.screen).toHaveText("answered|");
  });

  test("returns to the prompt on Ctrl-C under yes", async ({ app, page, terminal }) => {
    await terminal.runCommand("yes");
    await expect(terminal.screen).toContainText("yyyyyyyy");

    await app.pressControl("Ctrl", "switch");
    await page.keyboard.press("c");

    await expect(terminal.screen).toHaveText(/web-01:~\$\s*$/);
  });

  test("copies a word that a long press selects", async ({ app, page, terminal }) => {
    await terminal.runCommand("clear; echo /srv/shop/.env exists");
    await expect(terminal.screen).toHaveText(/^\/srv.*\$\s*$/);

    await terminal.selectWord("/srv/shop");
    await app.pressControl("Copy");

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe("/srv/shop/.env");
  });
});

test("opens a server's terminal on a swipe of its card", async ({ app, page, terminal }) => {
  await app.openPath();
  const { y } = await app.getControl(/db-primary/).boundingBox();

  await (await createTouchDriver(page)).swipeLeft({ x: 300, y: y + 40 });

  await expect(terminal.screen).toContainText("admin@db-primary");
});
