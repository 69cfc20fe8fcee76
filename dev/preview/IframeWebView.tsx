import { useEffect, useImperativeHandle, useMemo, useRef } from "react";
import type { WebViewProps } from "~/lib/adapters";

/** Defines the global that react-native-webview gives a page. */
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };</script>`;

export function IframeWebView({ ref, html, accessibilityLabel, onMessage }: WebViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const sourceDocument = useMemo(() => html.replace("<head>", `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, "*"),
      requestFocus: () => iframeRef.current?.focus(),
    }),
    []
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  // On a phone, a press on a button leaves the focus in the WebView.
  useEffect(() => {
    function retainFocus(event: MouseEvent): void {
      const isTextField =
        event.target instanceof Element && event.target.matches("input, textarea");
      if (document.activeElement === iframeRef.current && !isTextField) event.preventDefault();
    }
    window.addEventListener("mousedown", retainFocus, true);
    return () => window.removeEventListener("mousedown", retainFocus, true);
  }, []);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      sandbox="allow-scripts"
      srcDoc={sourceDocument}
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0 }}
    />
  );
}
