import { enterPin, queuePickedFiles } from "~/test/e2e/device-actions";
import { type PreviewApp, test } from "~/test/e2e/preview-app";

/** A row's accessible name continues with its value. */
function pressRow(app: PreviewApp, title: string): Promise<void> {
  return app.pressControl(new RegExp(`^${title}`));
}

test("first run and lock", async ({ app, page, t }) => {
  await app.openPath("/?seed=false");
  await app.saveScreenshot("first-run-welcome");
  await app.pressControl(t("common.continue"));
  await app.saveScreenshot("first-run-protection");
  await pressRow(app, t("pin.title"));
  await enterPin(app, "246813");
  await app.saveScreenshot("first-run-pin");
  await app.pressControl(t("common.continue"));
  await enterPin(app, "246813");
  page.once("dialog", (dialog) => dialog.accept());
  await app.pressControl(t("lock.biometrics.faceId"), "switch");
  await app.pressControl(t("firstRun.finish"));
  await app.getText(t("pin.saved")).waitFor({ state: "hidden" });
  await app.saveScreenshot("dashboard-empty");
  await app.openPath();
  await enterPin(app, "111");
  await app.saveScreenshot("lock");
  await enterPin(app, "111");
  await app.saveScreenshot("lock-wrong-pin");
  await enterPin(app, "111111".repeat(4));
  await app.saveScreenshot("lock-lockout");
  await app.pressControl(t("lock.forgotPin.action"));
  await app.saveScreenshot("lock-forgot-pin");
  await page.evaluate(() => localStorage.setItem("secret.lock", "{"));
  await app.openPath();
  await app.saveScreenshot("lock-unreadable");
});

test("settings", async ({ app, page, t }) => {
  await app.openPath("/settings");
  page.once("dialog", (dialog) => dialog.accept());
  await app.pressControl(t("lock.biometrics.faceId"), "switch");
  await app.saveScreenshot("settings");
  await pressRow(app, t("settings.fontSize.title"));
  await app.saveScreenshot("settings-font-size");
  await app.pressControl(t("common.done"));
  await app.pressControl(t("settings.export.action"));
  await app.saveScreenshot("settings-export");
  await app.pressControl(t("common.cancel"));
  await app.pressControl(t("about.title"));
  await app.saveScreenshot("about");
  await app.pressControl(t("about.licenses"));
  await app.saveScreenshot("about-licenses");
  await app.openPath();
  await app.saveScreenshot("lock-biometrics");
});

test("keys", async ({ app, t }) => {
  await app.openPath("/keys");
  await app.saveScreenshot("keys-empty");
  await app.pressControl(t("keys.import.title"));
  await app.fillField(t("keys.import.pasteLabel"), "ssh-ed25519 AAAAC3NzaC1lZDI1NTE5 me@laptop");
  await app.pressControl(t("keys.import.action"));
  await app.saveScreenshot("keys-import-error");
  await app.pressControl(t("common.cancel"));
  await app.pressControl(t("keys.generate.title"));
  await app.fillField(t("keys.name"), "Phone key");
  await app.pressControl(t("keys.generate.action"));
  await app.getControl(t("keys.install.title")).waitFor();
  await app.saveScreenshot("key-detail");
  await app.pressControl(t("keys.install.title"));
  await app.pressControl(/web-02/);
  await app.pressControl(t("keys.install.action"));
  await app.getText(t("errors.refused.title")).waitFor();
  await app.saveScreenshot("key-install-error");
  await app.pressControl(/pi-hole/);
  await app.pressControl(t("keys.install.action"));
  await app.getControl(t("keys.install.switch")).waitFor();
  await app.saveScreenshot("key-install-success");
  await app.openPath("/keys");
  await app.saveScreenshot("keys");
});

test("server form options", async ({ app, t }) => {
  await app.openPath("/servers/db-primary/edit");
  await app.pressControl(t("serverForm.key"), "tab");
  await app.pressControl(t("keys.choose"));
  await app.pressControl(t("keys.generate.title"));
  await app.fillField(t("keys.name"), "Phone key");
  await app.pressControl(t("keys.generate.action"));
  await pressRow(app, "Phone key");
  await app.saveScreenshot("server-form-keys");
  await app.pressControl(/^Phone key/, "radio");
  await pressRow(app, t("serverForm.jumpHost.title"));
  await app.saveScreenshot("server-form-jump-host");
  await app.pressControl(/web-01/, "radio");
  await pressRow(app, t("serverForm.startup.title"));
  await app.pressControl(t("serverForm.startup.tmux"), "switch");
  await app.saveScreenshot("server-form-startup");
  await app.pressControl(t("common.done"));
  await app.saveScreenshot("server-form-key");
});

test("import", async ({ app, page, t }) => {
  queuePickedFiles(page, "package.json");
  await app.openPath("/servers/import");
  await app.saveScreenshot("import-start");
  await app.pressControl(t("serverImport.chooseFile"));
  await app.getText(t("errors.importEmpty.title")).waitFor();
  queuePickedFiles(page, "test/fixtures/openssh-config");
  await app.saveScreenshot("import-error");
  await app.pressControl(t("serverImport.chooseAnotherFile"));
  await app.getText(t("serverImport.ignoredOptions")).waitFor();
  await app.saveScreenshot("import-preview");
  await app.pressControl(t("serverImport.confirm", { count: 3 }));
  await app.pressControl(t("keys.choose"));
  await app.pressControl(t("keys.generate.title"));
  await app.pressControl(t("keys.generate.action"));
  await app.pressControl(/app-1/, "checkbox");
  await app.saveScreenshot("import-key-offer");
});

test("import of a file that is not UTF-8", async ({ app, page, t }) => {
  const buffer = Buffer.from("\ufeffHost nas", "utf16le");
  queuePickedFiles(page, { name: "config", mimeType: "text/plain", buffer });
  await app.openPath("/servers/import");
  await app.pressControl(t("serverImport.chooseFile"));
  await app.getText(t("errors.notUtf8.title")).waitFor();
  await app.saveScreenshot("import-not-utf8");
});
