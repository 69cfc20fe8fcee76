import { createContext, use } from "react";

export const InertContext = createContext(false);

/**
 * Returns true below the lock screen. A hardware keyboard and Android's back button reach a view
 * that another one covers, so each control must also refuse them itself.
 */
export function useIsInert(): boolean {
  return use(InertContext);
}
