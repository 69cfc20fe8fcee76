import { expect } from "@playwright/test";
import { enterPin, queuePickedFiles, switchAppAndReturn } from "~/test/e2e/device-actions";
import { test } from "~/test/e2e/preview-app";
import { generateEncryptedKey, TEST_PASSPHRASE } from "~/test/fixtures/private-keys";

async function skipSetup(app) {
  await app.pressControl("Continue");
  await app.pressControl("Continue without a lock");
}

test("acceptance 1: a new install ends on the empty Dashboard", async ({ app }) => {
  await app.openPath("/?seed=false");

  await skipSetup(app);

  await expect(app.getText("Add your first server")).toBeVisible();
});

test("acceptance 11: five wrong PINs start a lockout that survives a restart", async ({
  app,
  page,
}) => {
  await app.openPath("/settings");
  await app.pressControl(/^PIN/);
  await enterPin(app, "2468");
  await app.pressControl("Continue");
  await enterPin(app, "2468");
  await app.pressControl(/^Lock after/);
  await app.pressControl("Immediately", "radio");
  await app.getControl(/^Lock after Immediately/).waitFor();
  await switchAppAndReturn(page);

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await enterPin(app, "1111");
    await app.getControl("Digits entered: 0", "img").waitFor();
  }
  await page.reload();

  await expect(app.getText(/Too many attempts. Try again in 0:[23]\d/)).toBeVisible();
});

test("acceptance 12: German applies to the tabs without a restart", async ({ app }) => {
  await app.openPath("/settings");

  await app.pressControl(/^Language/);
  await app.pressControl("Deutsch", "radio");

  await expect(app.getControl("Einstellungen", "tab")).toBeVisible();
});

test("decrypts a pasted key in the bcrypt page", async ({ app }) => {
  const { privateKey, publicKey } = generateEncryptedKey({ rounds: 16 });
  await app.openPath("/keys");
  await app.pressControl("Import a key");
  await app.fillField("Or paste the private key", privateKey);
  await app.pressControl("Import");

  await app.fillField("Passphrase", TEST_PASSPHRASE);
  await app.pressControl("Continue");

  await expect(app.getText(publicKey)).toBeVisible();
});

test("imports its own export after erasing all data", async ({ app, page }) => {
  await app.openPath("/settings");
  await app.pressControl("Export servers");
  const download = page.waitForEvent("download");
  await app.pressControl(/^Export \d servers/);
  queuePickedFiles(page, await (await download).path());
  await app.pressControl("Erase all data");
  await page.getByRole("dialog").getByRole("button", { name: "Erase all data" }).click();
  await skipSetup(app);

  await app.pressControl("Import a server list");
  await app.pressControl("Choose a file");
  await app.pressControl(/^Import \d servers/);
  await app.pressControl("Not now");

  await expect(app.getControl(/db-primary/)).toContainText("Signed out");
});
