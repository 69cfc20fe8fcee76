import { createContext, use } from "react";

export const OpenSheetContext = createContext(false);

/**
 * Returns true below an open sheet. `Keyboard.dismiss` blurs only a `TextInput`, so a WebView must
 * release the keyboard itself.
 */
export function useHasOpenSheet(): boolean {
  return use(OpenSheetContext);
}
