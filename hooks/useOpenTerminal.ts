import { useRouter } from "expo-router";
import type { TerminalRequest, TerminalSession } from "~/stores/terminal/terminal-session";
import { useServices } from "./useServices";

/** Returns a function that shows a session in the Terminal tab, from any screen. */
export function useShowTerminal() {
  const router = useRouter();
  const { terminalStore } = useServices();

  return function showTerminal(session: TerminalSession): void {
    terminalStore.getState().selectSession(session);
    // From a pushed screen, `navigate` would push a second set of tabs.
    if (router.canDismiss()) router.dismissTo("/terminal");
    else router.navigate("/terminal");
  };
}

/** Returns a function that starts a session and shows it in the Terminal tab. */
export function useOpenTerminal() {
  const { terminalStore } = useServices();
  const showTerminal = useShowTerminal();

  return function openTerminal(request: TerminalRequest): void {
    showTerminal(terminalStore.getState().openSession(request));
  };
}
