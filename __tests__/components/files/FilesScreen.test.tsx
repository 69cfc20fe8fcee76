import { act, screen } from "@testing-library/react-native";
import {
  fillField,
  flushUpdates,
  pressBackButton,
  pressControl,
  renderApp,
} from "~/test/jest/render-app";
import { pressEntry, pressMenuItem, renderFiles } from "~/test/jest/render-files";

it("offers to add a server when none exists", async () => {
  await renderApp({ initialUrl: "/files" });

  expect(screen.getByText("No servers yet")).toBeOnTheScreen();
});

it("lists the home directory with sizes, dates, permissions and broken links", async () => {
  await renderFiles({ "notes.md": "hello", old: ["missing", { type: "link" }] });

  expect(screen.getByText(/^5 B · Jan [67]/)).toBeOnTheScreen();
  expect(screen.getAllByText("rw-r--r--")).toHaveLength(2);
  expect(screen.getByText("Broken link to missing")).toBeOnTheScreen();
});

it("opens from the menu of a Dashboard card", async () => {
  await renderFiles({ "notes.md": "" }, { initialUrl: "/" });

  await pressEntry("web-01", "longPress");
  await pressControl("Files");

  expect(screen.getByText("notes.md")).toBeOnTheScreen();
});

it("opens a link to a directory", async () => {
  await renderFiles({ "/srv/app.js": "", current: ["/srv", { type: "link" }] });

  await pressEntry("current");

  expect(screen.getByText("app.js")).toBeOnTheScreen();
});

it("goes up one directory on Android's back button", async () => {
  await renderFiles({ "/home/guest/file": "" });

  await pressBackButton();

  expect(screen.getByText("guest")).toBeOnTheScreen();
});

it("shows hidden files on request", async () => {
  await renderFiles({ ".env": "" });

  await pressControl("Show hidden files");

  expect(screen.getByText(".env")).toBeOnTheScreen();
});

it("sorts by size on request", async () => {
  await renderFiles({ "a.txt": "1", "b.txt": "123" });
  await pressControl("Sort by");

  await pressControl("Largest first", "radio");

  expect(screen.getAllByText(/\.txt$/).map(({ props }) => props.children)).toEqual([
    "b.txt",
    "a.txt",
  ]);
});

it("explains a directory that the account cannot read", async () => {
  await renderFiles({ private: ["", { type: "directory", errorCode: "permissionDenied" }] });

  await pressEntry("private");

  expect(screen.getByText("Permission denied")).toBeOnTheScreen();
});

it("keeps the list and marks it when the network is lost", async () => {
  const { adapters } = await renderFiles({ "notes.md": "" });

  act(() => adapters.networkMonitor.emitChange(false));
  await flushUpdates();

  expect(screen.getByText("This list may be out of date or incomplete.")).toBeOnTheScreen();
  expect(screen.getByText("notes.md")).toBeOnTheScreen();
});

it("lists a new folder", async () => {
  await renderFiles();

  await pressMenuItem("Add to this folder", "New folder");
  await fillField("Name", "backups");
  await pressControl("Create");

  expect(screen.getByText("backups")).toBeOnTheScreen();
});

it("refuses a rename to an existing name", async () => {
  const { fileSystem } = await renderFiles({ a: "first", b: "second" });

  await pressMenuItem("Actions for a", "Rename");
  await fillField("Name", "b");
  await pressControl("Rename");

  expect(screen.getByText("That name is taken")).toBeOnTheScreen();
  expect(fileSystem.readText("b")).toBe("second");
});

it("changes permissions", async () => {
  await renderFiles({ "run.sh": "" });

  await pressMenuItem("Actions for run.sh", "Permissions");
  await fillField("Octal", "750");
  await pressControl("Save");

  expect(screen.getByText("rwxr-x---")).toBeOnTheScreen();
});

it("says how many items a directory holds before it is deleted", async () => {
  await renderFiles({ "logs/a": "", "logs/old/b": "" });

  await pressMenuItem("Actions for logs", "Delete");

  expect(screen.getByText(/also deletes 3 items/)).toBeOnTheScreen();
});

it("deletes only the filtered entries after Select all", async () => {
  await renderFiles({ "a.log": "", "b.log": "", "c.txt": "" });
  await pressControl("Filter by name");
  await fillField("Filter by name", "log");

  await pressEntry("a.log", "longPress");
  await pressControl("Select all");
  await pressMenuItem("Delete", "Delete");
  await pressControl("Show all");

  expect(screen.getByText(/^\w\.(log|txt)$/)).toHaveTextContent("c.txt");
});
