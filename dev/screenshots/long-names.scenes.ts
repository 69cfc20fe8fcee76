import { openSnippetsTab } from "~/test/e2e/snippet-actions";
import { test } from "~/test/e2e/terminal-driver";

// Each of these has 60 characters.
const LONG_NAME = "analytics-warehouse-replica-frankfurt-availability-zone-b-02";
const LONG_HOST = "analytics-warehouse-replica-02.eu-central-1.intern.localhost";
const LONG_TAG = "customer-facing systems with a four-hour recovery time limit";
const NAME_PATTERN = new RegExp(LONG_NAME);

test.beforeEach(async ({ app }) => {
  await app.openPath();
  await app.updateStoredServers({
    "db-primary": { name: LONG_NAME, host: LONG_HOST, tags: [LONG_TAG, "production"] },
  });
});

test("long names of a server", async ({ app, t }) => {
  await app.getText(t("metrics.load")).waitFor();
  await app.saveScreenshot("long-name-dashboard");
  await app.pressControl(NAME_PATTERN);
  await app.getText(t("health.steps.diskUsage")).waitFor();
  await app.saveScreenshot("long-name-overview");
  await app.pressControl(t("common.moreActions"));
  await app.saveScreenshot("long-name-menu");
  await app.pressControl(t("common.edit"));
  await app.getText(t("serverForm.tags.title")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("long-name-server-form");
});

test("long names in the tabs", async ({ app, t, terminal }) => {
  await app.openPath("/files");
  await app.getText("config").waitFor();
  await app.saveScreenshot("long-name-files");
  await app.openPath("/terminal");
  await app.pressControl(NAME_PATTERN);
  await terminal.waitForPrompt();
  await app.saveScreenshot("long-name-terminal");
  await openSnippetsTab(app, t);
  await app.saveScreenshot("long-name-snippets");
  await app.getText("Watch the load").click();
  await app.saveScreenshot("long-name-snippet");
  await app.pressControl(t("snippets.runOn", { name: LONG_NAME }));
  await app.getControl(t("snippets.output.copy", { name: LONG_NAME })).waitFor();
  await app.saveScreenshot("long-name-snippet-run");
});
