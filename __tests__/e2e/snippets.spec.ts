import { expect } from "@playwright/test";
import { runCleanups } from "~/test/cleanup";
import { routeThroughProxy } from "~/test/e2e/route-through-proxy";
import { createSnippet, openSnippetsTab, runSnippet } from "~/test/e2e/snippet-actions";
import { test } from "~/test/e2e/terminal-driver";

test.beforeEach(({ app }) => app.openPath());
test.afterEach(runCleanups);

test("acceptance 10: runs uptime on two servers", async ({ app, page, t }) => {
  await openSnippetsTab(app, t);
  await createSnippet(app, t, "Load", "uptime");

  await runSnippet(app, t, "Load", ["web-01", "pi-hole"]);

  await expect(page.getByTestId(/^pane-/)).toHaveText([
    /Exit 0.*load average/,
    /Exit 0.*load average/,
  ]);
});

test("opens a run from the history after a restart", async ({ app, page, t }) => {
  await openSnippetsTab(app, t);
  await app.pressControl("Run Uptime");
  await app.getControl("Run again").waitFor();
  await app.openPath();
  await openSnippetsTab(app, t);

  await app.pressControl(/^Uptime/);
  await app.pressControl(/web-01 Exit 0/);

  await expect(page.getByTestId("pane-web-01")).toContainText("load average");
});

test("shows an unknown outcome when the connection is cut", async ({ app, t }) => {
  const proxy = await routeThroughProxy(app, "db-primary");
  await openSnippetsTab(app, t);
  await createSnippet(app, t, "Wait", "echo started; sleep 20");
  await runSnippet(app, t, "Wait", ["db-primary"]);
  await app.getControl("Copy the output of db-primary").waitFor();

  proxy.cutConnections();

  await expect(app.getText("Outcome unknown")).toBeVisible();
});

test("inserts a multi-line snippet that runs only after Enter, without bracketed paste", async ({
  app,
  page,
  t,
  terminal,
}) => {
  await openSnippetsTab(app, t);
  await createSnippet(app, t, "Sums", "echo sum$((1 + 1))\necho sum$((2 + 2))\n");
  await app.pressControl("Terminal", "tab");
  await app.pressControl(/web-01/);
  await terminal.waitForPrompt();
  await terminal.runCommand("PS1=plain$((1))'> ' sh");
  await expect(terminal.screen).toContainText("plain1>");

  await app.pressControl("Insert a snippet");
  await app.pressControl(/^Sums/);

  await expect(terminal.screen).toContainText("2 + 2");
  await expect(terminal.screen).not.toContainText("sum2");
  await page.keyboard.press("Enter");
  await expect(terminal.screen).toContainText(/sum2\s*sum4/);
});
