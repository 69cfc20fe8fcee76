import { test } from "~/test/e2e/preview-app";
import { createTouchDriver } from "~/test/e2e/touch-driver";

/** Enough polls to draw the charts. */
const CHART_HISTORY_MS = 20_000;
const OTHER_FINGERPRINT = "SHA256:Vn3kP0cT7yLw1eXq9sJd4uHb6mZa2fRg8oCi5tYxKQE";

test.beforeEach(({ app }) => app.openPath());

test("live metrics", async ({ app, page, t }) => {
  await page.waitForTimeout(CHART_HISTORY_MS);
  await app.saveScreenshot("dashboard");
  await app.pressControl(/web-01/);
  await app.saveScreenshot("overview");
  await app.getText(t("overview.address")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("overview-end");
});

test("dashboard controls", async ({ app, t }) => {
  await app.getControl(/db-primary/).click({ delay: 700 });
  await app.saveScreenshot("dashboard-menu");
  await app.pressControl(t("common.delete"));
  await app.saveScreenshot("dashboard-delete");
  await app.pressControl(t("common.cancel"));
  await app.pressControl(t("common.sort"));
  await app.saveScreenshot("dashboard-sort");
  await app.pressControl(t("dashboard.sort.urgency"), "radio");
  await app.pressControl(t("common.search"));
  await app.fillField(t("servers.search"), "mail");
  await app.saveScreenshot("dashboard-no-results");
});

test("card swipe", async ({ app, page, t }) => {
  await app.getText(t("metrics.load")).waitFor();
  const bounds = await app.getControl(/db-primary/).boundingBox();
  if (!bounds) throw new Error("the Dashboard does not show db-primary");

  await (await createTouchDriver(page)).startLeftSwipe({ x: bounds.x + 250, y: bounds.y + 40 });
  await app.saveScreenshot("dashboard-swipe");
});

test("no network", async ({ app, page, t }) => {
  await app.getText(t("metrics.load")).waitFor();
  await page.waitForTimeout(1000);
  await page.context().setOffline(true);
  await app.saveScreenshot("dashboard-no-network");
  await app.pressControl(/db-primary/);
  await app.saveScreenshot("overview-no-network");
});

test("blocked servers", async ({ app, t }) => {
  await app.updateStoredServers({
    "db-primary": { hostKeyFingerprint: OTHER_FINGERPRINT },
    "pi-hole": { status: "authFailed" },
    "web-01": { needsSignIn: true },
    "web-02": { hostKeyFingerprint: null },
  });
  await app.getControl(t("servers.remedy.reviewKey")).waitFor();
  await app.saveScreenshot("dashboard-blocked");
  await app.pressControl(/db-primary/);
  await app.saveScreenshot("overview-blocked");
  await app.pressControl(t("servers.remedy.reviewKey"));
  await app.getText(t("prompts.mismatch.title")).waitFor();
  await app.saveScreenshot("prompt-host-key-changed");
});

test("server form", async ({ app, t }) => {
  const login = await app.fetchDemoLogin("web-01");
  await app.pressControl(t("servers.add"));
  await app.fillField(t("serverForm.host"), `ssh -p 70000 ${login.username}@${login.host}`);
  await app.pressControl(t("common.save"));
  await app.saveScreenshot("server-form-invalid");
  await app.pressControl(new RegExp(`^${t("serverForm.tags.title")}`));
  await app.pressControl("production", "checkbox");
  await app.saveScreenshot("server-form-tags");
  await app.pressControl(t("common.done"));
  await app.fillField(t("serverForm.port"), String(login.port));
  await app.pressControl(t("serverForm.test.action"));
  await app.saveScreenshot("prompt-password");
  await app.fillField(t("prompts.password.label"), login.password);
  await app.pressControl(t("common.continue"));
  await app.getText(t("prompts.trust.title")).waitFor();
  await app.saveScreenshot("prompt-trust");
  await app.pressControl(t("prompts.trust.confirm"));
  await app.getText(t("serverForm.test.successTitle")).waitFor();
  await app.saveScreenshot("server-form-tested");
});
