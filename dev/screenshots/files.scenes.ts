import { rmdirSync, symlinkSync, writeFileSync } from "node:fs";
import { queuePickedFiles } from "~/test/e2e/device-actions";
import { test } from "~/test/e2e/files-driver";
import { routeThroughProxy } from "~/test/e2e/route-through-proxy";

const LONG_NAME = "2026-12-31 quarterly report 季度报告 (final, reviewed) copy.tar.gz";

test("browser", async ({ app, files, t }) => {
  await app.pressControl(t("files.server", { name: "db-primary" }));
  await app.saveScreenshot("files-servers");
  await app.pressControl(/web-01/, "radio");
  await app.getText("compose.yaml").waitFor();
  await app.saveScreenshot("files");
  await app.pressControl(t("common.sort"));
  await app.saveScreenshot("files-sort");
  await app.pressControl(t("files.sort.name"), "radio");
  await app.pressControl(t("files.entryActions", { name: "deploy.sh" }));
  await app.saveScreenshot("files-menu");
  await app.pressControl(t("files.permissions.title"));
  await app.saveScreenshot("files-permissions");
  await app.pressControl(t("common.cancel"));
  await files.pressMenuItem(t("files.directoryActions"), t("files.select"));
  await files.openEntry("config");
  await files.openEntry("releases");
  await app.saveScreenshot("files-selection");
  await app.pressControl(t("common.delete"));
  await app.saveScreenshot("files-delete");
  await app.openPath("/servers/web-01");
  await app.pressControl(t("segments.files"), "tab");
  await app.saveScreenshot("files-segment");
});

test("directory states", async ({ app, files, t }) => {
  await files.goToPath(files.directoryPath);
  await app.saveScreenshot("files-empty");
  rmdirSync(files.directoryPath);
  await files.pressMenuItem(t("files.directoryActions"), t("files.refresh"));
  await app.saveScreenshot("files-missing");
});

test("connection states", async ({ app, files, t }) => {
  await files.pressMenuItem(t("files.directoryActions"), t("transfers.title"));
  await app.saveScreenshot("files-transfers-empty");
  const proxy = await routeThroughProxy(app, "db-primary");
  proxy.stallConnections();
  await app.openPath("/files");
  await app.saveScreenshot("files-loading");
  proxy.cutConnections();
  await app.saveScreenshot("files-error");
});

test("unusual files", async ({ app, files, t }) => {
  writeFileSync(`${files.directoryPath}/${LONG_NAME}`, "");
  writeFileSync(`${files.directoryPath}/two\nlines`, "");
  writeFileSync(`${files.directoryPath}/legacy.ini`, "[shop]\n; Latin-1\nname=Café\n", "latin1");
  symlinkSync("/srv/removed", `${files.directoryPath}/previous`);
  await files.goToPath(files.directoryPath);
  await app.pressControl(t("files.filter"));
  await app.saveScreenshot("files-filter");
  await app.fillField(t("files.filter"), "nginx");
  await app.saveScreenshot("files-no-results");
  await app.pressControl(t("common.closeSearch"));
  await files.openEntry("legacy.ini");
  await files.editorText.waitFor();
  await app.saveScreenshot("editor-read-only");
});

test("transfers", async ({ app, files, page, t }) => {
  const proxy = await routeThroughProxy(app, "db-primary");
  await app.openPath("/files");
  queuePickedFiles(page, { name: "compose.yaml", mimeType: "text/plain", buffer: Buffer.from("") });
  await files.pressMenuItem(t("files.add"), t("files.upload"));
  await app.saveScreenshot("files-overwrite");
  await app.pressControl(t("files.overwrite.skip"));
  await files.pressEntryAction("compose.yaml", t("files.download"));
  await page.getByText(t("transfers.finished")).click();
  await files.pressEntryAction("dump.sql.gz", t("files.download"));
  await app.getText(/^\D*([4-9]\d|1[0-3]\d)[^\dB]+148/).waitFor();
  proxy.stallConnections();
  await app.saveScreenshot("files-transfer");
  await files.pressMenuItem(t("files.directoryActions"), t("transfers.title"));
  await app.saveScreenshot("files-transfers");
  proxy.cutConnections();
  await app.getText(t("errors.transferFailed.message")).waitFor();
  await app.saveScreenshot("files-transfer-failed");
  await page.mouse.click(1, 1);
  await page.getByText(t("errors.transferFailed.message")).click();
  await files.pressMenuItem(t("files.directoryActions"), t("files.refresh"));
  await app.saveScreenshot("files-stale");
});

test("large file", async ({ app, files }) => {
  await files.openEntry("dump.sql.gz");
  await app.saveScreenshot("editor-too-large");
});

test("editor", async ({ app, files, page, t }) => {
  await files.openEntry("compose.yaml");
  await files.editorText.waitFor();
  await app.saveScreenshot("editor");
  await app.pressControl(t("editor.search"));
  await page.keyboard.type("nginx");
  await app.saveScreenshot("editor-search");
  await app.pressControl(t("common.closeSearch"));
  await files.appendToLine("mem_limit", "");
  for (let index = 0; index < "256m".length; index += 1) await page.keyboard.press("Backspace");
  await page.keyboard.type("1g\ncpus: 2");
  await app.saveScreenshot("editor-editing");
  await app.pressControl(t("common.save"));
  await app.saveScreenshot("editor-review");
});

test("conflict", async ({ app, files, t }) => {
  const path = `${files.directoryPath}/nginx.conf`;
  writeFileSync(path, "server {\n    listen 80;\n}\n");
  await files.goToPath(path);
  await files.appendToLine("listen", "\nroot /srv/shop;");
  writeFileSync(path, "server {\n    listen 8080;\n}\n");
  await app.pressControl(t("common.save"));
  await app.saveScreenshot("editor-conflict");
  writeFileSync(path, "");
  await app.pressControl(t("editor.overwrite"));
  await app.pressControl(t("common.cancel"));
  await app.saveScreenshot("editor-save-failed");
});
