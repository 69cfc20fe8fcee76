import { expect, test as baseTest } from "@playwright/test";
import { runCleanups } from "~/test/cleanup";
import { loadTerminalPage } from "~/test/e2e/load-terminal-page";
import { createTouchDriver } from "~/test/e2e/touch-driver";
import { openFakeSession } from "~/test/fakes/open-fake-session";

const NUMBERED_LINES = Array.from({ length: 200 }, (_, index) => `line-${index};`).join("\r\n");

const test = baseTest.extend({
  hasTouch: true,
  terminal: async ({ page }, provide) => {
    const { session, channel } = await openFakeSession();
    const requests = { pastes: [], copies: [], fontSizes: [] };
    const terminal = await loadTerminalPage(page, session, {
      async confirmPaste(text) {
        requests.pastes.push(text);
        return false;
      },
      copyText: (text) => requests.copies.push(text),
      saveFontSize: (fontSize) => requests.fontSizes.push(fontSize),
    });

    async function printOutput(output) {
      channel.emitData(`${output}<end>`);
      await expect(terminal.screen).toContainText("<end>");
    }

    await provide({
      ...terminal,
      ...(await createTouchDriver(page)),
      requests,
      printOutput,
      getInput: () => channel.input,
    });
    await runCleanups();
  },
});

function composeText({ devTools }, text) {
  return devTools.send("Input.imeSetComposition", {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
  });
}

test.describe("input", () => {
  test("sends only the committed text of an IME, then Backspace", async ({ page, terminal }) => {
    for (const text of ["s", "sh", "shu"]) await composeText(terminal, text);
    await page.keyboard.insertText("书");
    await page.keyboard.press("Backspace");

    await expect.poll(() => Buffer.from(terminal.getInput()).toString("hex")).toBe("e4b9a67f");
  });

  test("sends a composed word once, before an extra key", async ({ page, terminal }) => {
    await composeText(terminal, "sys");

    terminal.view.pressKey("Tab");
    await expect.poll(terminal.getInput).toContain("\t");
    await page.keyboard.press("Enter");

    await expect.poll(terminal.getInput).toBe("sys\t\r");
  });

  test("applies Ctrl to a letter that the keyboard composes", async ({ terminal }) => {
    terminal.view.modifierStore.getState().tapModifier("ctrl");
    await terminal.printOutput("$ ");

    await composeText(terminal, "c");

    await expect.poll(terminal.getInput).toBe("\x03");
  });

  test("sends an IME key whose text arrives after its keydown", async ({ page, terminal }) => {
    await terminal.devTools.send("Input.dispatchKeyEvent", {
      type: "rawKeyDown",
      windowsVirtualKeyCode: 229,
    });
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));

    await page.keyboard.insertText("，");

    await expect.poll(terminal.getInput).toBe("，");
  });

  test("treats lines from the keyboard's clipboard as a paste", async ({ page, terminal }) => {
    await page.keyboard.insertText("ls\nid");

    await expect.poll(() => terminal.requests.pastes).toEqual(["ls\nid"]);
    expect(terminal.getInput()).toBe("");
  });

  test("sends the keys of a hardware keyboard", async ({ page, terminal }) => {
    for (const key of ["A", "Space", "Control+r", "Escape", "ArrowUp", "F5"]) {
      await page.keyboard.press(key);
    }

    await expect.poll(terminal.getInput).toBe("A \x12\x1b\x1b[A\x1b[15~");
  });

  test("follows application cursor mode", async ({ terminal }) => {
    await terminal.printOutput("\x1b[?1h");

    terminal.view.pressKey("Up");

    await expect.poll(terminal.getInput).toBe("\x1bOA");
  });

  test("brackets a paste that its text cannot end", async ({ terminal }) => {
    await terminal.printOutput("\x1b[?2004h");

    terminal.view.pasteText("ls\x1b[201~\nid");

    await expect.poll(terminal.getInput).toBe("\x1b[200~ls[201~\rid\x1b[201~");
  });

  test("asks before several lines without bracketed paste", async ({ terminal }) => {
    terminal.view.pasteText("ls\nid");

    await expect.poll(() => terminal.requests.pastes).toEqual(["ls\nid"]);
    expect(terminal.getInput()).toBe("");
  });
});

test.describe("output", () => {
  test("shows true colour", async ({ terminal }) => {
    await terminal.printOutput("\x1b[38;2;250;128;114msalmon\x1b[0m");

    await expect(terminal.screen.getByText("salmon")).toHaveCSS("color", "rgb(250, 128, 114)");
  });

  test("gives a wide character and an emoji two cells each", async ({ terminal }) => {
    await terminal.printOutput("书🚀\x1b[6n");

    await expect.poll(terminal.getInput).toBe("\x1b[1;5R");
  });

  test("finds text in the scrollback", async ({ terminal }) => {
    await terminal.printOutput(NUMBERED_LINES);

    terminal.view.postMessage({ type: "search", query: "LINE-7;", direction: "older" });

    await expect(terminal.screen).toContainText("line-7;");
    await expect
      .poll(terminal.view.pageStore.getState)
      .toMatchObject({ matchIndex: 0, matchCount: 1 });
  });

  test("shows markup as text", async ({ terminal }) => {
    await terminal.printOutput("</script><b>bold</b>");

    await expect(terminal.screen).toContainText("</script><b>bold</b>");
  });

  test("ignores the server's clipboard requests", async ({ terminal }) => {
    await terminal.printOutput("\x1b]52;c;aGk=\x07\x1b]52;c;?\x07");

    expect([terminal.getInput(), terminal.requests.copies]).toEqual(["", []]);
  });
});

test.describe("touch", () => {
  test("scrolls the scrollback", async ({ terminal }) => {
    await terminal.printOutput(NUMBERED_LINES);

    await terminal.dragFingers([{ x: 200, y: 100 }], [{ x: 200, y: 500 }]);

    await expect(terminal.screen).not.toContainText("line-199;");
  });

  test("sends arrows to a full-screen program", async ({ terminal }) => {
    await terminal.printOutput("\x1b[?1049h");

    await terminal.dragFingers([{ x: 200, y: 300 }], [{ x: 200, y: 258 }]);

    await expect.poll(terminal.getInput).toBe("\x1b[B\x1b[B");
  });

  test("reports a tap to a program that tracks the mouse", async ({ page, terminal }) => {
    await terminal.printOutput("\x1b[?1000;1006h");

    await page.touchscreen.tap(15, 12);

    await expect.poll(terminal.getInput).toBe("\x1b[<0;1;1M\x1b[<0;1;1m");
  });

  test("saves the font size of a pinch", async ({ terminal }) => {
    const fixedFinger = { x: 100, y: 300 };

    await terminal.dragFingers(
      [fixedFinger, { x: 230, y: 300 }],
      [fixedFinger, { x: 280, y: 300 }]
    );

    await expect.poll(() => terminal.requests.fontSizes).toEqual([18]);
  });

  test("extends a selection by its handle", async ({ page, terminal }) => {
    await terminal.printOutput("alpha beta\r\n");
    await terminal.selectWord(page, "alpha");
    const { x, y } = await page.locator(".selection-handle").last().boundingBox();

    await terminal.dragFingers([{ x: x + 22, y: y + 10 }], [{ x: 300, y: y + 10 }]);
    terminal.view.postMessage({ type: "copySelection" });

    await expect.poll(() => terminal.requests.copies).toEqual(["alpha beta"]);
  });
});
