import "./terminal.css";
import type { Terminal } from "@xterm/xterm";
import type { AppMessage, PageEvent, PageMessage } from "~/lib/terminal/page-messages";
import { connectToApp } from "~/webview/app-messages";
import { connectGestures } from "./connect-gestures";
import { connectInput } from "./connect-input";
import { connectOutput } from "./connect-output";
import { connectSearch } from "./connect-search";
import { connectSize } from "./connect-size";
import { createTerminal } from "./create-terminal";

function startPage(terminal: Terminal): void {
  let viewId = 0;
  const sendToApp = connectToApp<AppMessage, PageMessage>(handleMessage);
  const sendEvent = (event: PageEvent) => sendToApp({ viewId, event });

  const output = connectOutput(terminal, sendEvent);
  const input = connectInput(terminal, sendEvent, output.isReplaying);
  const findMatch = connectSearch(terminal, sendEvent);
  const { fitTerminal, setFontSize } = connectSize(terminal, sendEvent);

  function handleMessage(message: AppMessage): void {
    switch (message.type) {
      case "configure":
        terminal.textarea?.setAttribute("aria-label", message.inputLabel);
        return setFontSize(message.fontSize);
      case "reset":
        return output.resetScreen(message.modes, () => {
          viewId = message.viewId;
          fitTerminal();
        });
      case "output":
        return output.writeBatch(message.base64, message.endOffset, message.isReplay);
      case "key":
        return input.pressKey(message.key, message.modifiers);
      case "modifiers":
        return input.setModifierActive(message.isActive);
      case "paste":
        return input.pasteText(message.text, message.isConfirmed);
      case "search":
        return findMatch(message.query, message.direction);
      case "focus":
        return terminal.focus();
      case "blur":
        return terminal.blur();
      case "selectAll":
        return terminal.selectAll();
      case "copySelection":
        sendEvent({ type: "copy", text: terminal.getSelection().trimEnd() });
        return terminal.clearSelection();
      case "clearSelection":
        return terminal.clearSelection();
    }
  }

  connectGestures(terminal, {
    onPinch: setFontSize,
    onPinchEnd: (fontSize) => sendEvent({ type: "pinch", fontSize }),
  });
  terminal.onSelectionChange(() =>
    sendEvent({ type: "selection", hasSelection: terminal.hasSelection() })
  );
  sendEvent({ type: "ready" });
}

void createTerminal().then(startPage);
