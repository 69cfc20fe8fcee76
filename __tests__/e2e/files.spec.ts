import { randomBytes } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { queuePickedFiles } from "~/test/e2e/device-actions";
import { test } from "~/test/e2e/files-driver";

async function openNewFile(files, name, content) {
  const path = `${files.directoryPath}/${name}`;
  writeFileSync(path, content);
  await files.goToPath(path);
  return path;
}

async function saveDraft(app) {
  await app.pressControl("Save");
  await app.pressControl("Save changes");
  await app.getText("Saved").waitFor();
}

test("acceptance 9: uploads a 5 MB file and lists it with its size", async ({
  app,
  files,
  page,
}) => {
  const buffer = randomBytes(5 * 1024 * 1024);
  await files.goToPath(files.directoryPath);
  queuePickedFiles(page, { name: "data.bin", mimeType: "application/octet-stream", buffer });

  await files.pressMenuItem("Add to this folder", "Upload files");

  await expect(app.getText("Uploaded · 5.0 MB · 100%")).toBeVisible();
  await expect(app.getControl(/^data\.bin 5\.0 MB · Today/)).toBeVisible();
  expect(readFileSync(`${files.directoryPath}/data.bin`).equals(buffer)).toBe(true);
});

test("downloads a binary file and offers to share it", async ({ app, files, page }) => {
  await openNewFile(files, "image.bin", "a\0b");
  const sharedFile = page.waitForEvent("download");

  await app.pressControl("Download");

  expect(readFileSync(await (await sharedFile).path(), "utf8")).toBe("a\0b");
});

for (const [description, content, expectedContent] of [
  ["a BOM and CRLF", "\ufeff  a: 1\r\nb: 2", "\ufeff  a: 10\r\n  c: 书\r\nb: 2"],
  ["mixed line endings", "z: 0\r\na: 1\nb: 2\r\n", "z: 0\r\na: 10\nc: 书\nb: 2\r\n"],
]) {
  test(`saves typed text in a file with ${description}`, async ({ app, files }) => {
    const path = await openNewFile(files, "100%25 'a'.yaml", content);

    await files.appendToLine("a: 1", "0\nc: 书");
    await saveDraft(app);

    expect(readFileSync(path, "utf8")).toBe(expectedContent);
  });
}

test("keeps the draft when the window narrows to one pane", async ({ app, files, page }) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await openNewFile(files, "notes.txt", "first\n");
  await files.appendToLine("first", " draft");

  await page.setViewportSize({ width: 390, height: 844 });

  await expect(app.getControl("Back")).toBeVisible();
  await expect(files.editorText).toHaveText("first draft");
});

test("scrolls to a search match at the end of a long file", async ({ app, files }) => {
  await openNewFile(files, "long.log", `Error one\n${"line\n".repeat(50_000)}error two\n`);
  await app.pressControl("Search file");
  await app.getControl("Search file", "textbox").fill("error");

  await app.pressControl("Next match");

  await expect(app.getText("2/2")).toBeVisible();
  await expect(files.editorText.getByText("error two")).toBeInViewport();
});

test("shows markup as text, and takes no input before Edit", async ({ files, page }) => {
  await openNewFile(files, "page.html", "</script><b>bold</b>");

  await files.editorText.click();
  await page.keyboard.type("x\n");

  await expect(files.editorText).toHaveText("</script><b>bold</b>");
});
