import { runCleanups } from "~/test/cleanup";
import { openFromOverview } from "~/test/e2e/open-from-overview";
import { test } from "~/test/e2e/preview-app";
import { routeThroughProxy } from "~/test/e2e/route-through-proxy";

test.afterEach(runCleanups);

test("findings", async ({ app, t }) => {
  await app.openPath();
  await app.pressControl(/db-primary/);
  await app.getText(t("health.steps.diskUsage")).waitFor();
  await app.saveScreenshot("health-findings");
  await app.getText(t("overview.system")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("health-tools");
  await app.openPath();
  await app.pressControl(/web-01/);
  await app.getText(t("health.summary.healthy")).waitFor();
  await app.saveScreenshot("health-no-findings");
});

test("disk usage", async ({ app, t }) => {
  await openFromOverview(app, "db-primary", t("health.steps.diskUsage"));
  await app.saveScreenshot("disk-usage-measuring");
  await app.getControl(/^var/).waitFor();
  await app.saveScreenshot("disk-usage-partial");
  await app.pressControl(t("diskUsage.useSudo"));
  await app.getText(t("prompts.sudo.message")).waitFor();
  await app.pressControl(t("common.cancel"));
  await app.saveScreenshot("disk-usage-cancelled");
  await app.pressControl(t("diskUsage.repeat"));
  await app.fillField(t("prompts.sudo.label"), "secret");
  await app.pressControl(t("common.continue"));
  await app.pressControl(/^var/);
  await app.getControl(/^lib/).waitFor();
  await app.saveScreenshot("disk-usage");
});

test("processes", async ({ app, page, t }) => {
  await openFromOverview(app, "db-primary", t("health.steps.processes"));
  await app.getControl(/^zstd/).waitFor();
  await app.saveScreenshot("processes");
  await app.pressControl(/^zstd/);
  await app.saveScreenshot("process-detail");
  await app.pressControl(t("processes.KILL.label"));
  await app.saveScreenshot("process-kill");
  await app.pressControl(t("common.cancel"));
  await app.pressControl(t("common.search"));
  await app.fillField(t("processes.search"), "redis");
  await app.saveScreenshot("processes-no-results");
  await app.fillField(t("processes.search"), "postgres");
  await app.pressControl(t("metrics.memory"), "radio");
  await page.context().setOffline(true);
  await app.saveScreenshot("processes-stale");
});

test("unreachable process list", async ({ app, t }) => {
  await app.openPath();
  const proxy = await routeThroughProxy(app, "pi-hole");
  await app.pressControl(/pi-hole/);
  await app.getText(t("health.summary.healthy")).waitFor();
  proxy.stallConnections();
  await app.pressControl(t("processes.title"));
  await app.saveScreenshot("processes-skeleton");
  proxy.cutConnections();
  await app.getText(t("common.details")).waitFor();
  await app.saveScreenshot("processes-error");
});

test("services", async ({ app, t }) => {
  await openFromOverview(app, "db-primary", t("systemd.title"));
  await app.getControl(/^pg-backup/).waitFor();
  await app.saveScreenshot("services");
  await app.pressControl(/^pg-backup/);
  await app.getText(t("systemd.failure.title")).waitFor();
  await app.saveScreenshot("service-failed");
  await app.pressControl(t("logs.title"));
  await app.getText("No space left").waitFor();
  await app.saveScreenshot("service-journal");
});

test("running service", async ({ app, t }) => {
  await openFromOverview(app, "web-01", t("systemd.title"));
  await app.pressControl(/^docker/);
  await app.getControl(t("systemd.stop.label")).waitFor();
  await app.saveScreenshot("service-running");
  await app.pressControl(t("systemd.stop.label"));
  await app.saveScreenshot("service-stop");
});
