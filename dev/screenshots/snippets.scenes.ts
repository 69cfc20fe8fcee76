import { runCleanups } from "~/test/cleanup";
import { replicateFirstServer } from "~/test/e2e/replicate-first-server";
import { routeThroughProxy } from "~/test/e2e/route-through-proxy";
import { createSnippet, openSnippetsTab, runSnippet } from "~/test/e2e/snippet-actions";
import { test } from "~/test/e2e/terminal-driver";

const FLEET_SIZE = 200;

test.beforeEach(async ({ app, t }) => {
  await app.openPath();
  await openSnippetsTab(app, t);
});
test.afterEach(runCleanups);

test("snippet list", async ({ app, page, t }) => {
  await app.saveScreenshot("snippets-list");
  await app.pressControl(t("snippets.menu", { title: "Uptime" }));
  await app.saveScreenshot("snippets-menu");
  await app.pressControl(t("common.delete"));
  await app.saveScreenshot("snippets-delete");
  await app.pressControl(t("common.cancel"));
  await page.context().setOffline(true);
  await app.pressControl(t("common.search"));
  await app.fillField(t("snippets.search"), "reboot");
  await app.saveScreenshot("snippets-offline-no-results");
});

test("no snippets", async ({ app, page, t }) => {
  await page.evaluate(() => localStorage.removeItem("store.snippets"));
  await app.openPath();
  await openSnippetsTab(app, t);
  await app.saveScreenshot("snippets-empty");
  await app.pressControl(t("snippets.new"));
  await app.pressControl(t("common.save"));
  await app.saveScreenshot("snippets-form-errors");
});

test("no servers, and a deleted run", async ({ app, page }) => {
  await replicateFirstServer(page, 0);
  await app.openPath("/snippets/disk-space/targets");
  await app.saveScreenshot("snippets-no-servers");
  await app.openPath("/snippets/disk-space/runs/deleted");
  await app.saveScreenshot("snippets-deleted-run");
});

test("snippet history and form", async ({ app, t }) => {
  await app.getText("Watch the load").click();
  await app.saveScreenshot("snippets-no-history");
  await app.pressControl(t("snippets.runOn", { name: "db-primary" }));
  await app.getText(/^2[.,]\d/).waitFor();
  await app.pressControl(t("snippets.stop"));
  await app.saveScreenshot("snippets-stopped");
  await app.pressControl(t("snippets.rerun"));
  await app.pressControl(t("common.back"));
  await app.saveScreenshot("snippets-history");
  await app.pressControl(t("common.moreActions"));
  await app.pressControl(t("common.edit"));
  await app.saveScreenshot("snippets-form");
});

test("run on a tag", async ({ app, t }) => {
  await app.pressControl(t("snippets.runNamed", { title: "Check disk space" }));
  await app.pressControl("production", "checkbox");
  await app.saveScreenshot("snippets-targets");
  await app.pressControl(t("snippets.targets.run", { count: 3 }));
  await app.saveScreenshot("snippets-confirm");
  await app.pressControl(t("snippets.confirm.action"));
  await app.getControl(t("snippets.rerunFailed", { count: 1 })).waitFor();
  await app.saveScreenshot("snippets-summary");
});

test("run on 200 servers", async ({ app, page, t }) => {
  await replicateFirstServer(page, FLEET_SIZE);
  await app.openPath();
  await openSnippetsTab(app, t);
  await createSnippet(app, t, "Wait", "sleep 5");
  await app.pressControl(t("snippets.runNamed", { title: "Wait" }));
  await app.pressControl(t("common.all"), "checkbox");
  await app.pressControl(t("snippets.targets.run", { count: FLEET_SIZE }));
  await app.saveScreenshot("snippets-confirm-fleet");
  await app.pressControl(t("snippets.confirm.action"));
  await app.getText(t("snippets.output.waiting")).waitFor();
  await app.saveScreenshot("snippets-queued");
});

test("long output", async ({ app, t }) => {
  const command = "seq -f 'package %g is up to date' 9000\nsudo -n true";
  await createSnippet(app, t, "Check packages", command);
  await runSnippet(app, t, "Check packages", ["web-01"]);
  await app.getControl(t("snippets.rerun")).waitFor();
  await app.saveScreenshot("snippets-truncated-sudo-hint");
  await app.pressControl(t("snippets.output.showAll"));
  await app.saveScreenshot("snippets-output");
});

test("lost connection", async ({ app, t }) => {
  const proxy = await routeThroughProxy(app, "pi-hole");
  await openSnippetsTab(app, t);
  await createSnippet(app, t, "Disk report", "df -h / && sleep 8");
  await runSnippet(app, t, "Disk report", ["db-primary", "pi-hole", "web-01"]);
  await app.getControl(t("snippets.output.copy", { name: "pi-hole" })).waitFor();
  await app.saveScreenshot("snippets-running");
  proxy.cutConnections();
  await app.saveScreenshot("snippets-unknown");
});

test("insert in the terminal", async ({ app, t, terminal }) => {
  await app.pressControl(t("tabs.terminal"), "tab");
  await app.pressControl(/web-01/);
  await terminal.waitForPrompt();
  await app.pressControl(t("snippets.insert.title"));
  await app.saveScreenshot("snippets-insert");
});
