import { expect } from "@playwright/test";
import { openDockerSegment } from "~/test/e2e/open-docker";
import { test } from "~/test/e2e/preview-app";

async function openLogs(app) {
  await openDockerSegment(app, "web-01");
  await app.pressControl("Actions for api");
  await app.pressControl("Logs");
  await app.getText("WARN heap 241").waitFor();
}

test("acceptance 5: stops a container", async ({ app }) => {
  await openDockerSegment(app, "web-01");

  await app.pressControl("Actions for uptime-probe");
  await app.pressControl("Stop");

  await expect(app.getControl(/^uptime-probe/)).toContainText("Exited (0)");
});

test("acceptance 6: creates a container", async ({ app }) => {
  await openDockerSegment(app, "web-01");
  await app.pressControl("Create container");
  await app.fillField("Image", "nginx:1.25");
  await app.pressControl("Add port");
  await app.fillField("Host port", "8080");
  await app.fillField("Container port", "80");

  await app.pressControl("Create");

  await expect(app.getControl(/^demo_\d+ nginx:1.25 .* Up/)).toBeVisible();
});

test("acceptance 7: shows the docker group hint", async ({ app }) => {
  await openDockerSegment(app, "pi-hole");

  await expect(app.getText("sudo usermod -aG docker pi")).toBeVisible();
});

test("lists containers through sudo", async ({ app }) => {
  await openDockerSegment(app, "pi-hole");

  await app.pressControl("Use sudo");
  await app.fillField("sudo password", "demo");
  await app.pressControl("Continue");

  await expect(app.getControl(/^unbound/)).toContainText("%");
});

test("pauses a followed log when it is scrolled up", async ({ app, page }) => {
  await openLogs(app);
  await app.pressControl("Follow", "checkbox");
  await expect(app.getText("job 8846 resize started")).toBeInViewport();

  await page.getByTestId("log-list").hover();
  await page.mouse.wheel(0, -600);

  await expect(app.getControl("Jump to latest")).toBeVisible();
});

test("scrolls to the first match of a log search", async ({ app }) => {
  await openLogs(app);

  await app.pressControl("Search");
  await app.fillField("Search logs", "/media/");
  await app.pressControl("Next match");

  await expect(app.getText("8746.jpg")).toBeInViewport();
});
