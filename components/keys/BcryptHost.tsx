import { useRef } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "~/hooks/useServices";
import type { WebViewHandle } from "~/lib/adapters";
import { bcryptPageMessageSchema } from "~/lib/keys/bcrypt-messages";
import { parseJson } from "~/lib/text/parse-json";
import { getPageHtml } from "~/webview/generated/bcrypt";

/** Runs a pending key derivation in a hidden WebView, which has a JIT and its own thread. */
export function BcryptHost() {
  const { adapters, bcryptStore } = useServices();
  const request = useStore(bcryptStore, (state) => state.request);
  const webViewRef = useRef<WebViewHandle>(null);

  function handleMessage(text: string): void {
    const message = bcryptPageMessageSchema.safeParse(parseJson(text)).data;
    if (!message || !request) return;

    if (message.type === "result") request.resolve(message.key);
    else webViewRef.current?.postMessage(JSON.stringify(request.parameters));
  }

  if (!request) return null;
  return (
    <View aria-hidden pointerEvents="none" className="absolute h-px w-px overflow-hidden">
      <adapters.WebView
        key={request.id}
        ref={webViewRef}
        html={getPageHtml()}
        accessibilityLabel="bcrypt"
        onMessage={handleMessage}
      />
    </View>
  );
}
