import { execFileSync } from "node:child_process";
import * as fs from "node:fs";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { createServicesForLogin } from "~/test/test-services";

const { signal } = new AbortController();

/** `setupScript` runs in the home directory, as the account. */
async function openBrowser(setupScript = "") {
  const sshd = await startOpenSshServer({ setupScript: "cd /" });
  const { homeDirectory, userId } = sshd;
  execFileSync("sh", ["-ec", setupScript], { cwd: homeDirectory, uid: userId, gid: userId });
  const { services, server } = await createServicesForLogin(sshd);
  const browser = services.getFileBrowser(server.id);

  async function listEntries() {
    await browser.refreshDirectory(true);
    return Object.fromEntries(browser.store.getState().entries.map((entry) => [entry.name, entry]));
  }
  return { browser, homeDirectory, listEntries };
}

it("opens at / when the home directory is missing", async () => {
  const { browser, homeDirectory } = await openBrowser();
  fs.rmdirSync(homeDirectory);

  await browser.refreshDirectory(true);

  expect(browser.store.getState()).toMatchObject({ path: "/", error: null });
});

it("resolves a link to a directory, and marks a broken link and a loop", async () => {
  const { listEntries } = await openBrowser(
    "mkdir data; ln -s data current; ln -s missing broken; ln -s loop loop"
  );

  expect(await listEntries()).toMatchObject({
    current: { target: { type: "directory" }, link: { targetPath: "data", isBroken: false } },
    broken: { target: null, link: { targetPath: "missing", isBroken: true } },
    loop: { link: { isBroken: true } },
  });
});

it("counts and deletes a tree without following its links", async () => {
  const { browser, homeDirectory, listEntries } = await openBrowser(
    "mkdir -p data tree/nested; touch data/file tree/.hidden tree/nested/file; ln -s ../data tree/link; ln -s data link"
  );
  const { tree, link } = await listEntries();

  const itemCount = await browser.countDescendants([tree, link], signal);
  await browser.deleteEntries([tree, link], signal);

  expect(itemCount).toBe(4);
  expect(fs.readdirSync(homeDirectory, { recursive: true })).toEqual(["data", "data/file"]);
});

it("does not descend into a listed directory that has become a link", async () => {
  const { browser, homeDirectory, listEntries } = await openBrowser(
    "mkdir data tree; touch data/file"
  );
  const { tree } = await listEntries();
  fs.rmdirSync(tree.path);
  fs.symlinkSync("data", tree.path);

  await browser.deleteEntries([tree], signal);

  expect(fs.readdirSync(homeDirectory, { recursive: true })).toEqual(["data", "data/file"]);
});

it("creates, renames and lists names with special characters", async () => {
  const { browser, homeDirectory, listEntries } = await openBrowser();

  await browser.createDirectory(`${homeDirectory}/-rf *`);
  await browser.createFile(`${homeDirectory}/a 'b' "c"`);
  await browser.renamePath(`${homeDirectory}/a 'b' "c"`, "书\n$HOME\\");

  expect(Object.keys(await listEntries()).sort()).toEqual(["-rf *", "书\n$HOME\\"]);
});

it("never renames over an existing name", async () => {
  const { browser, homeDirectory } = await openBrowser("echo a >a; echo b >b");

  await expect(browser.renamePath(`${homeDirectory}/a`, "b")).rejects.toMatchObject({
    code: "nameConflict",
  });

  expect(fs.readFileSync(`${homeDirectory}/b`, "utf8")).toBe("b\n");
});

it("shows the first batch of a large directory before the rest", async () => {
  const { browser } = await openBrowser("seq 1000 | xargs touch");
  const entryCounts = [];
  browser.store.subscribe(({ entries }) => entries && entryCounts.push(entries.length));

  await browser.refreshDirectory(true);

  expect(entryCounts[0]).toBeLessThanOrEqual(200);
  expect(entryCounts.at(-1)).toBe(1000);
});
