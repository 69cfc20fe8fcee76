import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import type { WebViewProps } from "~/lib/adapters";

interface FakePage {
  accessibilityLabel: string;
  /** What the app has posted to the page. */
  receivedMessages: string[];
  /** Sends a message from the page to the app. */
  sendMessage(message: string): void;
}

/** Returns a WebView that renders nothing, and the list of its mounted pages. */
export function createFakeWebView() {
  const webViewPages: FakePage[] = [];

  function FakeWebView({ ref, accessibilityLabel, onMessage }: WebViewProps) {
    const [receivedMessages] = useState<string[]>([]);
    const handleMessage = useEffectEvent(onMessage);

    useImperativeHandle(
      ref,
      () => ({ postMessage: (message) => receivedMessages.push(message), requestFocus() {} }),
      [receivedMessages]
    );
    useEffect(() => {
      const page = {
        accessibilityLabel,
        receivedMessages,
        sendMessage: (message: string) => handleMessage(message),
      };
      webViewPages.push(page);
      return () => void webViewPages.splice(webViewPages.indexOf(page), 1);
    }, [accessibilityLabel, receivedMessages]);

    return null;
  }

  return { WebView: FakeWebView, webViewPages };
}
