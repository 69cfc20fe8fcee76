declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

/** Returns the page's end of a JSON message channel to the app. */
export function connectToApp<Incoming, Outgoing>(onMessage: (message: Incoming) => void) {
  // Android dispatches on `document` and iOS on `window`. The capture phase receives both.
  window.addEventListener("message", (event) => onMessage(JSON.parse(event.data)), true);

  return function sendToApp(message: Outgoing): void {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  };
}
