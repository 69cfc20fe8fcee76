import type { Page } from "@playwright/test";
import type { TerminalSession } from "~/stores/terminal/terminal-session";
import { createTerminalView, type PageActions } from "~/stores/terminal/terminal-view";
import { waitUntil } from "~/test/wait-until";
import { getPageHtml } from "~/webview/generated/terminal";

const DEFAULT_ACTIONS: PageActions = {
  confirmPaste: async () => true,
  copyText() {},
  saveFontSize() {},
};

/** Loads the terminal page alone in `page`, as the view of a session that runs in this process. */
export async function loadTerminalPage(
  page: Page,
  session: TerminalSession,
  actions: Partial<PageActions> = {}
) {
  const view = createTerminalView();
  const devTools = await page.context().newCDPSession(page);
  // A message that is in transit when the page closes is lost, as in a WebView.
  const evaluateScript = (expression: string) =>
    Promise.allSettled([devTools.send("Runtime.evaluate", { expression })]);

  view.setWebView({
    postMessage: (data) =>
      void evaluateScript(
        `dispatchEvent(new MessageEvent("message", ${JSON.stringify({ data })}))`
      ),
    requestFocus() {},
  });
  devTools.on("Runtime.bindingCalled", ({ name, payload }) => {
    if (name === "sendToApp") view.handleMessage(payload, { ...DEFAULT_ACTIONS, ...actions });
  });
  await devTools.send("Runtime.enable");
  await devTools.send("Runtime.addBinding", { name: "sendToApp" });
  await evaluateScript("window.ReactNativeWebView = { postMessage: sendToApp }");
  await page.setContent(getPageHtml());
  await waitUntil(() => view.pageStore.getState().loadCount > 0);

  view.postMessage({ type: "configure", fontSize: 13, inputLabel: "Terminal input" });
  const initialStatus = session.statusStore.getState();
  view.attachSession(session);
  view.showKeyboard();
  await waitUntil(() => session.statusStore.getState().cols !== initialStatus.cols);
  await page.locator("textarea:focus").waitFor({ state: "attached" });
  return { view, devTools, screen: page.locator(".xterm-rows") };
}
