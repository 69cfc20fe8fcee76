import { act, screen } from "@testing-library/react-native";
import { FakeCommands } from "~/test/fakes/fake-commands";
import { PHONE_WINDOW, pressControl, resizeWindow, TABLET_WINDOW } from "~/test/jest/render-app";
import { loadEditorPage, pressEntry, pressMenuItem, renderFiles } from "~/test/jest/render-files";

/** Opens app.conf, which holds "old", and types a first line. */
async function editFile(options = {}) {
  const app = await renderFiles({ "app.conf": "old\n", "other.conf": "" }, options);
  const commands = new FakeCommands(app.sshClient);
  commands.addResponse(/mktemp/, ({ input }) => {
    app.fileSystem.addEntry("app.conf", input);
    return {};
  });
  await pressEntry("app.conf");
  const page = await loadEditorPage(app.adapters);
  await pressControl("Edit");
  await page.prependText("new\n");
  return { ...app, commands, page };
}

it("releases the focus when the discard confirmation opens", async () => {
  const { page } = await editFile();

  await pressControl("Back");

  expect(page.getLastMessage("command").command).toBe("blur");
});

describe("saving", () => {
  it("shows the diff before it writes", async () => {
    const { fileSystem } = await editFile();

    await pressControl("Save");

    expect(screen.getByText("1 added")).toBeOnTheScreen();
    expect(fileSystem.readText("app.conf")).toBe("old\n");
  });

  it("reverts the last save", async () => {
    const { commands, page } = await editFile();
    await pressMenuItem("Save", "Save changes");

    await pressMenuItem("File actions", "Revert last save");
    await pressControl("Save changes");

    expect(commands.startedCommands).toMatchObject([{ input: "new\nold\n" }, { input: "old\n" }]);
    expect(page.getLastMessage("load").text).toBe("old\n");
  });

  it("warns when the file has changed on the server", async () => {
    const { fileSystem } = await editFile();
    fileSystem.addEntry("app.conf", "odd\n");

    await pressControl("Save");

    expect(screen.getByText("The file changed on the server")).toBeOnTheScreen();
  });

  it("offers sudo after a denied write", async () => {
    const { commands } = await editFile();
    commands.addResponse(/head -c/, { stdout: "old\n" });
    commands.addResponse(/mktemp/, ({ usesSudo }) =>
      usesSudo ? {} : { stderr: "sh: Permission denied\n", exitCode: 1 }
    );
    await pressMenuItem("Save", "Save changes");

    await pressControl("Save with sudo");

    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });
});

describe("the draft", () => {
  it("returns to a page whose process the OS has ended", async () => {
    const { adapters } = await editFile();

    const reloadedPage = await loadEditorPage(adapters);

    expect(reloadedPage.getLastMessage("load").text).toBe("new\nold\n");
  });

  it("moves from the pane to a screen when the window narrows", async () => {
    const { adapters } = await editFile({ window: TABLET_WINDOW });

    await resizeWindow(PHONE_WINDOW);

    expect((await loadEditorPage(adapters)).getLastMessage("load").text).toBe("new\nold\n");
  });

  it("takes no input while the app is locked, and stays", async () => {
    const { services, page } = await editFile();

    act(() => services.appStatusStore.setState({ isLocked: true }));

    expect(page.getLastMessage("configure").options.isEditable).toBe(false);
    expect(services.openFileStore.getState().screen.store.getState().draft).toBe("new\nold\n");
  });

  it.each([
    ["Back", PHONE_WINDOW],
    ["Close file", TABLET_WINDOW],
    [/^other\.conf/, TABLET_WINDOW],
  ])("is not discarded by %s without a question", async (controlName, window) => {
    await editFile({ window });

    await pressControl(controlName);

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("opening", () => {
  it("shows a file that is not UTF-8 read-only, with the reason", async () => {
    await renderFiles({ "latin1.txt": ["", { content: Uint8Array.of(0x63, 0xe9) }] });

    await pressEntry("latin1.txt");

    expect(screen.getByText(/not valid UTF-8/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  });

  it.each([
    ["Download", ["a\0b"]],
    ["Open with sudo", ["", { errorCode: "permissionDenied" }]],
  ])("offers %s for a file that it cannot show", async (name, entry) => {
    await renderFiles({ data: entry });

    await pressEntry("data");

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });
});
