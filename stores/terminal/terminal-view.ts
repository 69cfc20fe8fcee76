import { createStore } from "zustand/vanilla";
import type { Unsubscribe, WebViewHandle } from "~/lib/adapters";
import { encodeKey } from "~/lib/terminal/encode-key";
import {
  type AppMessage,
  encodeBatch,
  type PageEvent,
  parsePageMessage,
} from "~/lib/terminal/page-messages";
import type { OutputView } from "~/lib/terminal/session-output";
import { encodeUtf8 } from "~/lib/text/utf8";
import { createModifierStore } from "./terminal-modifier-store";
import type { TerminalSession } from "./terminal-session";

const EMPTY_SCREEN_STATE = { hasSelection: false, matchIndex: -1, matchCount: 0 };

/** What the page can ask the app to do. */
export interface PageActions {
  confirmPaste(text: string): Promise<boolean>;
  copyText(text: string): void;
  saveFontSize(fontSize: number): void;
}

/** One session's screen in one load of the page. */
interface SessionBinding extends OutputView {
  viewId: number;
  session: TerminalSession;
}

export type TerminalView = ReturnType<typeof createTerminalView>;

/** The app's end of one terminal page, which shows one session at a time. */
export function createTerminalView() {
  /** `loadCount` increases each time the page loads, as after the OS has ended its process. */
  const pageStore = createStore(() => ({ loadCount: 0, ...EMPTY_SCREEN_STATE }));
  const modifierStore = createModifierStore();
  const { consumeModifiers, clearModifiers } = modifierStore.getState();
  let webView: WebViewHandle | null = null;
  let binding: SessionBinding | null = null;
  let nextViewId = 1;

  function postMessage(message: AppMessage): void {
    webView?.postMessage(JSON.stringify(message));
  }

  function createBinding(session: TerminalSession): SessionBinding {
    const viewId = nextViewId++;
    return {
      viewId,
      session,
      resetScreen(modes) {
        clearModifiers();
        pageStore.setState(EMPTY_SCREEN_STATE);
        postMessage({ type: "reset", viewId, modes });
      },
      writeBatch: ({ bytes, ...batch }) =>
        postMessage({ type: "output", base64: encodeBatch(bytes), ...batch }),
    };
  }

  async function pasteAfterConfirmation(text: string, actions: PageActions): Promise<void> {
    const requestingBinding = binding;
    const isConfirmed = await actions.confirmPaste(text);
    if (isConfirmed && binding === requestingBinding) {
      postMessage({ type: "paste", text, isConfirmed });
    }
  }

  function handleEvent(event: PageEvent, session: TerminalSession, actions: PageActions): void {
    switch (event.type) {
      case "ack":
        return session.output.acknowledgeOutput(event.endOffset, event.modes);
      case "resize":
        return session.resize(event);
      case "character":
        return session.writeInput(encodeUtf8(encodeKey(event.text, consumeModifiers())));
      case "input":
        return session.writeInput(encodeUtf8(event.text));
      case "binaryInput":
        return session.writeInput(Uint8Array.from(event.bytes));
      case "confirmPaste":
        return void pasteAfterConfirmation(event.text, actions);
      case "copy":
        return actions.copyText(event.text);
      case "pinch":
        return actions.saveFontSize(event.fontSize);
      case "selection":
        return pageStore.setState({ hasSelection: event.hasSelection });
      case "searchResult":
        return pageStore.setState({ matchIndex: event.matchIndex, matchCount: event.matchCount });
    }
  }

  modifierStore.subscribe(({ ctrl, alt }) =>
    postMessage({ type: "modifiers", isActive: ctrl.mode !== "off" || alt.mode !== "off" })
  );

  return {
    pageStore,
    modifierStore,
    postMessage,
    pressKey: (key: string) => postMessage({ type: "key", key, modifiers: consumeModifiers() }),
    /** Inserts `text` at the cursor. It asks first where a line break would run a command. */
    pasteText: (text: string) => postMessage({ type: "paste", text, isConfirmed: false }),
    hideKeyboard: () => postMessage({ type: "blur" }),

    showKeyboard(): void {
      webView?.requestFocus();
      postMessage({ type: "focus" });
    },

    setWebView(handle: WebViewHandle | null): void {
      webView = handle;
    },

    handleMessage(json: string, actions: PageActions): void {
      const message = parsePageMessage(json);
      if (!message) return;

      if (message.event.type === "ready") {
        binding = null;
        pageStore.setState(({ loadCount }) => ({ loadCount: loadCount + 1 }));
      } else if (message.viewId === binding?.viewId && binding.session.output.isAttached(binding)) {
        handleEvent(message.event, binding.session, actions);
      }
    },

    /** Makes the loaded page the only view of `session`, until the returned function is called. */
    attachSession(session: TerminalSession): Unsubscribe {
      const attachedBinding = binding?.session === session ? binding : createBinding(session);
      binding = attachedBinding;
      session.output.attachView(attachedBinding);
      return () => session.output.detachView(attachedBinding);
    },
  };
}
