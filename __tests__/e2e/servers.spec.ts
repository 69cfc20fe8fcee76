import { expect } from "@playwright/test";
import { test } from "~/test/e2e/preview-app";

test.beforeEach(({ app }) => app.openPath());

test("shows live metrics of the demo servers", async ({ app }) => {
  await expect(app.getControl(/db-primary/)).toContainText(/CPU\d+%RAM\d+%Disk93%/);
});

test("acceptance 2: adds a server and shows its CPU", async ({ app }) => {
  const { username, host, port, password, hostKey } = await app.fetchDemoLogin("web-01");
  await app.pressControl("Add server");
  await app.fillField("Name", "api-01");
  await app.fillField("Host", `${username}@${host}:${port}`);
  await app.fillField("Password", password);

  await app.pressControl("Test connection");
  await expect(app.getText(hostKey.fingerprint)).toBeVisible();
  await app.pressControl("Trust and connect");
  await app.getText("Connection works").waitFor();
  await app.pressControl("Save");

  await expect(app.getControl(/^Online api-01/)).toContainText(/CPU\d+%/, { timeout: 10_000 });
});

test("acceptance 3: refuses port 70000", async ({ app }) => {
  await app.pressControl("Add server");
  await app.fillField("Host", "deploy@api-01.localhost");
  await app.fillField("Port", "70000");

  await app.pressControl("Save");

  await expect(app.getText("Enter a port from 1 to 65535.")).toBeVisible();
});

test("acceptance 4: blocks a changed host key and shows both fingerprints", async ({
  app,
  page,
}) => {
  const { hostKey } = await app.fetchDemoLogin("db-primary");
  await app.updateStoredServers({ "db-primary": { hostKeyFingerprint: "SHA256:previous" } });

  await app.pressControl("Review key");

  await expect(page.getByRole("dialog").getByText(/^SHA256:/)).toHaveText([
    "SHA256:previous",
    hostKey.fingerprint,
  ]);
});

test("shows an earlier sample while dragging on a chart", async ({ app, page }) => {
  await app.pressControl(/db-primary/);
  const timeLabel = page.getByText("now", { exact: true });
  await expect(timeLabel).toHaveCount(3);
  await page.waitForTimeout(5000);
  await timeLabel.first().scrollIntoViewIfNeeded();
  const { x, y } = await timeLabel.first().boundingBox();

  await page.mouse.move(x, y - 30);
  await page.mouse.down();
  await page.mouse.move(40, y - 30, { steps: 10 });

  await expect(timeLabel).toHaveCount(2);
});

test("opens the last tab after a restart", async ({ app, page }) => {
  await app.pressControl("Snippets", "tab");
  await app.getControl("Snippets", "heading").waitFor();

  await page.goto("/");

  await expect(app.getControl("Snippets", "tab")).toHaveAttribute("aria-selected", "true");
});
