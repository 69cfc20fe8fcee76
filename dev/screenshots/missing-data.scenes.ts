import { START_MARKER } from "~/lib/ssh/run-script";
import { runCleanups } from "~/test/cleanup";
import { test } from "~/test/e2e/preview-app";
import { replicateFirstServer } from "~/test/e2e/replicate-first-server";
import { routeThroughProxy } from "~/test/e2e/route-through-proxy";
import { routeToPrivateServer } from "./route-to-private-server";

test.beforeEach(({ app }) => app.openPath());
test.afterEach(runCleanups);

test("first sample pending", async ({ app }) => {
  await routeToPrivateServer(app, "db-primary", (channel) => channel.resume());
  await app.saveScreenshot("dashboard-skeleton");
  await app.pressControl(/db-primary/);
  await app.saveScreenshot("overview-skeleton");
});

test("server without metrics", async ({ app, t }) => {
  await routeToPrivateServer(app, "db-primary", (channel) =>
    channel.resume().end(`${START_MARKER}\n`)
  );
  await app.getText(t("errors.metricsUnavailable.title")).waitFor();
  await app.saveScreenshot("dashboard-no-metrics");
  await app.pressControl(/db-primary/);
  await app.saveScreenshot("overview-no-metrics");
});

test("offline server", async ({ app, page, t }) => {
  const proxy = await routeThroughProxy(app, "db-primary");
  await app.pressControl(/db-primary/);
  await page.waitForFunction(() => localStorage.getItem("store.metrics.db-primary"));
  proxy.cutConnections();
  await app.getText(t("errors.disconnected.title")).waitFor();
  await app.saveScreenshot("overview-offline");
  await app.openPath();
  await app.getText(t("errors.disconnected.title")).waitFor();
  await app.saveScreenshot("dashboard-offline");
});

test("no servers, and unreadable servers", async ({ app, page, t }) => {
  await replicateFirstServer(page, 0);
  await app.openPath("/files");
  await app.saveScreenshot("files-no-server");
  await app.pressControl(t("tabs.terminal"), "tab");
  await app.saveScreenshot("terminal-no-server");
  await page.evaluate(() => localStorage.setItem("store.servers", "{"));
  await app.openPath();
  await app.saveScreenshot("dashboard-unreadable");
  await app.pressControl(t("dashboard.archive.action"));
  await app.saveScreenshot("dashboard-archive");
});
