import { expect } from "@playwright/test";
import { openFromOverview } from "~/test/e2e/open-from-overview";
import { test } from "~/test/e2e/preview-app";

test("follows a full disk to its largest directory", async ({ app }) => {
  await openFromOverview(app, "db-primary", "See what is using space");

  await app.pressControl(/^var/);

  await expect(app.getControl(/^backups/)).toContainText("126 GB");
});

test("terminates a process", async ({ app }) => {
  await openFromOverview(app, "web-01", "Processes");
  await app.pressControl(/^convert/);
  await app.pressControl("Terminate");
  await app.getText("Terminate convert?").waitFor();

  await app.pressControl("Terminate");

  await expect(app.getControl(/^dockerd/)).toBeVisible();
  await expect(app.getControl(/^convert/)).toBeHidden();
});

test("follows a failed service to its journal", async ({ app }) => {
  await openFromOverview(app, "db-primary", "See what went wrong");

  await app.pressControl("Logs");

  await expect(app.getText("No space left on device")).toBeVisible();
});

test("stops a service with sudo", async ({ app }) => {
  await openFromOverview(app, "web-01", "Services");
  await app.pressControl(/^fail2ban/);
  await app.pressControl("Stop");
  await app.getText("Stop fail2ban?").waitFor();
  await app.pressControl("Stop");

  await app.fillField("sudo password", "secret");
  await app.pressControl("Continue");

  await expect(app.getText("inactive (dead)")).toBeVisible();
});
