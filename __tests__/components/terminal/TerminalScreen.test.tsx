import { act, fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import {
  advanceTime,
  fillField,
  flushUpdates,
  PHONE_WINDOW,
  pressControl,
  renderApp,
  TABLET_WINDOW,
} from "~/test/jest/render-app";
import { loadFakePage, renderTerminal } from "~/test/jest/render-terminal";
import { buildServer } from "~/test/test-services";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));
jest.mock("expo-keep-awake");

async function typeText(page, text) {
  for (const character of text) await page.sendEvent({ type: "character", text: character });
}

async function selectTerminalSegment() {
  await pressControl(/web-01/);
  const overviewIndex = screen
    .getAllByRole("tab")
    .indexOf(screen.getByRole("tab", { name: "Overview" }));
  const terminalTabs = screen.getAllByRole("tab", { name: "Terminal" });
  fireEvent.press(
    screen
      .getAllByRole("tab")
      .slice(overviewIndex)
      .find((tab) => terminalTabs.includes(tab))
  );
  await flushUpdates();
}

describe("sessions", () => {
  it("offers to add a server when none exists", async () => {
    await renderApp({ initialUrl: "/terminal" });

    expect(screen.getByRole("button", { name: "Add server" })).toBeOnTheScreen();
  });

  it("numbers a server's second session", async () => {
    await renderTerminal();

    await pressControl("New session");
    await pressControl(/web-01/);

    expect(screen.getByRole("radio", { name: "web-01 (2), Connected" })).toBeChecked();
  });

  it("sends no input of the previous session to the next one", async () => {
    const { page, sshClient } = await renderTerminal();
    const [{ viewId }] = page.getMessages("reset");
    await pressControl("New session");
    await pressControl(/web-01/);

    await page.sendEvent({ type: "input", text: "reboot\r" }, viewId);

    expect(sshClient.shellChannels[1].input).toBe("");
  });

  it("closes an open session after a confirmation", async () => {
    const { channel } = await renderTerminal();

    await pressControl("Close session");
    expect(screen.getByText("Close web-01?")).toBeOnTheScreen();
    await pressControl("Close session");

    expect(channel.isClosed).toBe(true);
    expect(screen.getByText("No open sessions")).toBeOnTheScreen();
  });

  it("replays the output when the page loads again", async () => {
    const { page, channel } = await renderTerminal();
    channel.emitData("uptime");
    page.clearMessages();

    await page.sendEvent({ type: "ready" });

    expect(page.getMessages("output")).toMatchObject([{ base64: "dXB0aW1l", isReplay: true }]);
  });

  it("keeps the screen awake until another tab is shown", async () => {
    await renderTerminal();
    const [tag] = activateKeepAwakeAsync.mock.lastCall;
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

    await pressControl("Dashboard", "tab");

    expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
  });

  it("shows the match count of a search", async () => {
    const { page } = await renderTerminal();
    await pressControl("Session actions");
    await pressControl("Search output");
    await fillField("Search output", "error");

    await page.sendEvent({ type: "searchResult", matchIndex: 2, matchCount: 3 });

    expect(screen.getByText("3/3")).toBeOnTheScreen();
  });

  it("saves and applies the font size of a pinch", async () => {
    const { page } = await renderTerminal();

    await page.sendEvent({ type: "pinch", fontSize: 17 });

    expect(page.getMessages("configure").at(-1).fontSize).toBe(17);
  });
});

describe("the Terminal segment", () => {
  it.each([
    ["phone", PHONE_WINDOW],
    ["tablet", TABLET_WINDOW],
  ])("becomes the only view of the tab's session on a %s", async (_name, window) => {
    const { adapters, page, channel } = await renderTerminal({ window });
    await pressControl("Dashboard", "tab");
    await selectTerminalSegment();
    const segmentPage = await loadFakePage(adapters);

    channel.emitData("uptime");

    expect([page.getMessages("output").length, segmentPage.getMessages("output").length]).toEqual([
      0, 1,
    ]);
  });

  it("starts a session and shows it in the Terminal tab", async () => {
    await renderApp({ servers: [buildServer()] });
    await selectTerminalSegment();

    await pressControl("Show in the Terminal tab");

    expect(screen.getByRole("button", { name: "New session" })).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });
});

describe("connection states", () => {
  it("explains a first connection that fails", async () => {
    const adapters = createTestAdapters();
    adapters.sshClient.connectFailures.set("web-01.localhost", "refused");

    await renderTerminal({ adapters });

    expect(screen.getByText("Connection refused")).toBeOnTheScreen();
  });

  it("acceptance 8: shows reconnecting, then open", async () => {
    const { sshClient, server } = await renderTerminal();

    sshClient.connectFailures.set(server.host, "networkUnreachable");
    act(() => sshClient.dropConnections());
    await advanceTime(5_000);
    expect(screen.getByText("Reconnecting, attempt 2 of 3")).toBeOnTheScreen();
    sshClient.connectFailures.clear();
    await advanceTime(1_000);

    expect(screen.getByRole("radio", { name: "web-01, Connected" })).toBeOnTheScreen();
  });

  it("reconnects a failed session on request", async () => {
    const { sshClient, server } = await renderTerminal();
    sshClient.connectFailures.set(server.host, "refused");
    act(() => sshClient.dropConnections());
    await advanceTime(14_000);
    sshClient.connectFailures.clear();

    await pressControl("Reconnect");

    expect(screen.getByRole("radio", { name: "web-01, Connected" })).toBeOnTheScreen();
  });

  it("shows the exit code of a session that has ended", async () => {
    const { channel } = await renderTerminal();

    act(() => channel.emitClose({ exitCode: 127 }));

    expect(screen.getByRole("alert")).toHaveTextContent("Session endedExit code 127");
  });
});

describe("input", () => {
  it("applies Ctrl to the next key only", async () => {
    const { page, channel } = await renderTerminal();

    await pressControl("Ctrl", "switch");
    await typeText(page, "bc");

    expect(channel.input).toBe("\x02c");
  });

  it.each([
    ["locks", 0, "\x1bb\x1bb"],
    ["releases", 1_000, "bb"],
  ])("%s Alt on a second tap after %i ms", async (_effect, delayMs, expectedInput) => {
    const { page, channel } = await renderTerminal();

    await pressControl("Alt", "switch");
    await advanceTime(delayMs);
    await pressControl("Alt", "switch");
    await typeText(page, "bb");

    expect(channel.input).toBe(expectedInput);
  });

  it("repeats an arrow while it is held", async () => {
    const { page } = await renderTerminal();
    const arrowKey = screen.getByRole("button", { name: "Left arrow" });

    fireEvent(arrowKey, "longPress");
    await advanceTime(200);
    fireEvent(arrowKey, "pressOut");
    await advanceTime(1_000);

    expect(page.getMessages("key")).toHaveLength(5);
  });

  it("has the function keys on a second page", async () => {
    const { page } = await renderTerminal();

    await pressControl("Fn", "switch");
    await pressControl("F10");

    expect(page.getMessages("key")).toMatchObject([{ key: "F10" }]);
  });

  it("pastes the clipboard", async () => {
    const { page } = await renderTerminal();
    getStringAsync.mockResolvedValue("uptime");

    await pressControl("Paste");

    expect(page.getMessages("paste")).toMatchObject([{ text: "uptime", isConfirmed: false }]);
  });

  it.each([
    ["Paste", [{ text: "ls\nid", isConfirmed: true }]],
    ["Cancel", []],
  ])("follows the answer %s to a paste of several lines", async (answer, expectedMessages) => {
    const { page } = await renderTerminal();

    await page.sendEvent({ type: "confirmPaste", text: "ls\nid" });
    await pressControl(answer);

    expect(page.getMessages("paste")).toMatchObject(expectedMessages);
  });

  it("releases the focus and accepts no key while the app is locked", async () => {
    const { services, page, channel } = await renderTerminal();
    page.clearMessages();

    act(() => services.appStatusStore.setState({ isLocked: true }));
    await typeText(page, "a");

    expect(page.getMessages("blur")).toHaveLength(1);
    expect(channel.input).toBe("");
  });
});
