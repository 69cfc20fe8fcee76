import { useImperativeHandle, useMemo, useRef, useState } from "react";
import { WebView } from "react-native-webview";
import type { WebViewProps } from "~/lib/adapters";
import { COLORS } from "~/lib/theme";

/** The library opens a URL outside this list in the browser, so all pass and are refused below. */
const ORIGIN_ALLOWLIST = ["*"];
const INLINE_PAGE_URL = "about:blank";

export function DeviceWebView({ ref, html, accessibilityLabel, onMessage }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  // Android cannot reuse a WebView whose render process has ended, so a new key replaces it.
  const [instanceKey, setInstanceKey] = useState(0);
  const replaceInstance = () => setInstanceKey((key) => key + 1);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    []
  );

  return (
    <WebView
      key={instanceKey}
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor: COLORS.background }}
      originWhitelist={ORIGIN_ALLOWLIST}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_PAGE_URL}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceInstance}
      onRenderProcessGone={replaceInstance}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      hideKeyboardAccessoryView
      incognito
      keyboardDisplayRequiresUserAction={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}
