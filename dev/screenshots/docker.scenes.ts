import { runCleanups } from "~/test/cleanup";
import { openDockerSegment } from "~/test/e2e/open-docker";
import { test } from "~/test/e2e/preview-app";
import { openScriptedDocker } from "./open-scripted-docker";

test.afterEach(runCleanups);

test("container list", async ({ app, page, t }) => {
  await openDockerSegment(app, "web-01");
  await app.getControl(/^api.*%/).waitFor();
  await app.saveScreenshot("docker-list");
  await app.pressControl(t("docker.menu", { name: "api" }));
  await app.saveScreenshot("docker-menu");
  await app.pressControl(t("docker.actions.remove"));
  await app.saveScreenshot("docker-remove");
  await app.pressControl(t("common.cancel"));
  await page.context().setOffline(true);
  await app.saveScreenshot("docker-stale");
  await app.pressControl(t("common.search"));
  await app.fillField(t("docker.search"), "redis");
  await app.saveScreenshot("docker-no-results");
});

test("container detail", async ({ app, t }) => {
  await openDockerSegment(app, "web-01");
  await app.pressControl(/shop\/worker/);
  await app.getText(t("docker.diagnosis.memoryLimit.title")).waitFor();
  await app.saveScreenshot("container-out-of-memory");
  await app.pressControl(t("docker.detail.showValues"));
  await app.saveScreenshot("container-configuration");
  await app.pressControl(t("common.back"));
  await app.pressControl(/^api.*%/);
  await app.getText(t("docker.diagnosis.unhealthy.title")).waitFor();
  await app.saveScreenshot("container-unhealthy");
});

test("container logs", async ({ app, t }) => {
  await openDockerSegment(app, "web-01");
  await app.pressControl(t("docker.menu", { name: "api" }));
  await app.pressControl(t("logs.title"));
  await app.pressControl(t("logs.timestamps"), "checkbox");
  await app.pressControl(t("logs.follow"), "checkbox");
  await app.getText("job 8843").waitFor();
  await app.saveScreenshot("logs-following");
  await app.pressControl(t("logs.wrap"), "checkbox");
  await app.pressControl(t("common.search"));
  await app.fillField(t("logs.search"), "heap");
  await app.pressControl(t("common.nextMatch"));
  await app.saveScreenshot("logs-search");
});

test("create container", async ({ app, t }) => {
  await openScriptedDocker(app);
  await app.pressControl(t("docker.create.title"));
  await app.getControl("nginx:1.25", "radio").waitFor();
  await app.saveScreenshot("container-form");
  await app.fillField(t("docker.create.image"), "caddy:2");
  await app.pressControl(t("docker.create.addPort"));
  await app.fillField(t("docker.create.hostPort"), "443");
  await app.fillField(t("docker.create.containerPort"), "443");
  await app.pressControl(t("docker.create.addVariable"));
  await app.pressControl(t("docker.create.submit"));
  await app.saveScreenshot("container-form-invalid");
  await app.fillField(t("docker.create.variable"), "TZ");
  await app.pressControl(t("docker.create.submit"));
  await app.getText(t("errors.containerPortInUse.title")).waitFor();
  await app.saveScreenshot("container-form-conflict");
  await app.fillField(t("docker.create.hostPort"), "8443");
  await app.getText("docker run").scrollIntoViewIfNeeded();
  await app.saveScreenshot("container-form-command");
  await app.pressControl(t("docker.create.submit"));
  await app.getText("Pull complete").waitFor();
  await app.saveScreenshot("container-form-pull");
  await app.pressControl(t("common.cancel"));
  await app.getControl(t("docker.create.submit")).waitFor();
});

test("docker unavailable", async ({ app, t }) => {
  await openDockerSegment(app, "db-primary");
  await app.getText(t("errors.dockerDaemonStopped.title")).waitFor();
  await app.saveScreenshot("docker-daemon-stopped");
  await openDockerSegment(app, "pi-hole");
  await app.getControl(t("docker.sudo.enable")).waitFor();
  await app.saveScreenshot("docker-permission-denied");
  await app.pressControl(t("docker.sudo.enable"));
  await app.getText(t("prompts.sudo.message")).waitFor();
  await app.saveScreenshot("prompt-sudo");
  await openDockerSegment(app, "pi-hole");
  await app.getControl(t("common.enterPassword")).waitFor();
  await app.saveScreenshot("docker-sudo-password-required");
});

test("container list loading", async ({ app }) => {
  await openScriptedDocker(app, "sleep 5; exit 1");
  await app.saveScreenshot("docker-skeleton");
});

test("no containers", async ({ app, t }) => {
  await openScriptedDocker(app, "exit 0");
  await app.getText(t("docker.empty.title")).waitFor();
  await app.saveScreenshot("docker-empty");
});

test("no CLI", async ({ app, t }) => {
  await openScriptedDocker(app, "echo 'sh: 1: docker: not found' >&2; exit 127");
  await app.getText(t("errors.dockerMissing.title")).waitFor();
  await app.saveScreenshot("docker-missing");
});

test("failed action and failed logs", async ({ app, t }) => {
  await openScriptedDocker(
    app,
    `case $1 in
      start) echo 'Error response from daemon: network shop_default not found' >&2; exit 1 ;;
      logs) echo 'Error response from daemon: configured logging driver does not support reading' >&2; exit 1 ;;
    esac`
  );
  await app.pressControl(`${t("docker.actions.start")}: worker`);
  await app.getText(t("errors.dockerFailed.title")).waitFor();
  await app.saveScreenshot("docker-action-failed");
  await app.pressControl(t("common.done"));
  await app.pressControl(t("docker.menu", { name: "api" }));
  await app.pressControl(t("logs.title"));
  await app.getControl(t("common.retry")).waitFor();
  await app.pressControl(t("common.details"));
  await app.saveScreenshot("logs-failed");
});

test("ended logs", async ({ app, t }) => {
  await openDockerSegment(app, "web-01");
  await app.pressControl(t("docker.menu", { name: "worker" }));
  await app.pressControl(t("logs.title"));
  await app.pressControl(t("logs.follow"), "checkbox");
  await app.getText(t("logs.ended.title")).waitFor();
  await app.saveScreenshot("logs-ended");
});
