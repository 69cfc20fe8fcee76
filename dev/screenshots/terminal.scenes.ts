import { runCleanups } from "~/test/cleanup";
import { routeThroughProxy } from "~/test/e2e/route-through-proxy";
import { test } from "~/test/e2e/terminal-driver";

/** The directory is hidden, so the scenes that list the same server's files do not show it. */
const PRIVATE_HOME_COMMAND = "cd $(mktemp -d ~/.XXXXXX); HOME=$PWD";
const SETUP_COMMAND = `${PRIVATE_HOME_COMMAND}; mkdir backups media shop; touch notes.md deploy.sh; chmod +x deploy.sh; echo 'Release 3.8.1 🚀 已发布' >notes.md; alias ls='ls --color'; clear`;
const EDITOR_COMMAND = String.raw`${PRIVATE_HOME_COMMAND}; printf 'server {\n  listen 443 ssl;\n  root /srv/shop;\n}\n' >nginx.conf; vi -c 'set number' nginx.conf; cat`;
const COMMAND_DURATION_MS = 300;

test.afterEach(runCleanups);
test.beforeEach(({ app }) => app.openPath("/terminal"));

test("sessions", async ({ app, page, t, terminal }) => {
  await app.saveScreenshot("terminal-empty");
  await app.pressControl(/web-01/);
  await terminal.waitForPrompt();
  for (const command of [SETUP_COMMAND, "uptime", "ls", "cat notes.md"]) {
    await terminal.runCommand(command);
    await page.waitForTimeout(COMMAND_DURATION_MS);
  }
  await app.pressControl(t("terminal.newSession"));
  await app.saveScreenshot("terminal-picker");
  await app.pressControl(/db-primary/);
  await app.pressControl(/web-01/, "radio");
  await app.pressControl("Ctrl", "switch");
  await app.saveScreenshot("terminal");
  await app.pressControl("Fn", "switch");
  await app.saveScreenshot("terminal-function-keys");
  await terminal.selectWord("deploy.sh");
  await app.saveScreenshot("terminal-selection");
  await app.pressControl(t("common.cancel"));
  await app.pressControl(t("terminal.menu"));
  await app.saveScreenshot("terminal-menu");
  await app.pressControl(t("terminal.search.label"));
  await app.fillField(t("terminal.search.label"), "notes");
  await app.saveScreenshot("terminal-search");
  await app.pressControl(t("common.closeSearch"));
  await app.pressControl(t("terminal.menu"));
  await app.pressControl(t("terminal.fontSize.title"));
  await app.saveScreenshot("terminal-font-size");
});

test("full-screen program and paste", async ({ app, page, t, terminal }) => {
  await app.pressControl(/web-01/);
  await terminal.waitForPrompt();
  await terminal.runCommand(EDITOR_COMMAND);
  await page.waitForTimeout(COMMAND_DURATION_MS);
  await app.saveScreenshot("terminal-full-screen");
  await terminal.runCommand(":q");
  await page.waitForTimeout(COMMAND_DURATION_MS);
  await page.evaluate(() => navigator.clipboard.writeText("cd /srv/shop\ngit pull\n./deploy.sh"));
  await app.pressControl(t("terminal.keys.Paste"));
  await app.saveScreenshot("terminal-paste");
});

test("connection states", async ({ app, t, terminal }) => {
  await app.pressControl(/web-02/);
  await app.saveScreenshot("terminal-error");
  const proxy = await routeThroughProxy(app, "web-01");
  await app.openPath("/servers/web-01");
  await app.pressControl(t("segments.terminal"), "tab");
  await terminal.waitForPrompt();
  await terminal.runCommand("exit 1");
  await app.saveScreenshot("terminal-ended");
  await app.pressControl(t("terminal.newShell"));
  await app.saveScreenshot("terminal-segment");
  proxy.cutConnections();
  await app.saveScreenshot("terminal-reconnecting");
  await app.getControl(t("common.details")).waitFor();
  await app.saveScreenshot("terminal-failed");
  proxy.stallConnections();
  await app.pressControl(t("terminal.close.action"));
  await app.pressControl(t("terminal.newSession"));
  await app.saveScreenshot("terminal-connecting");
});
