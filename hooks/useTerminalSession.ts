import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { TerminalSession } from "~/stores/terminal/terminal-session";
import { useOverlays } from "./useOverlays";
import { useServer } from "./useServers";
import { useServices } from "./useServices";

/** Returns the session's status, server and name, and the action that closes it. */
export function useTerminalSession(session: TerminalSession) {
  const { t } = useTranslation();
  const { confirmAction } = useOverlays();
  const { terminalStore } = useServices();
  const status = useStore(session.statusStore);
  const server = useServer(session.serverId);
  const title = session.title ?? server?.name ?? "";
  const name = session.ordinal > 1 ? `${title} (${session.ordinal})` : title;

  function confirmClose(): Promise<boolean> {
    return confirmAction({
      title: t("terminal.close.title", { name }),
      message: t("terminal.close.message"),
      confirmLabel: t("terminal.close.action"),
      isDestructive: true,
    });
  }

  async function closeSession(): Promise<void> {
    if (status.state === "open" && !(await confirmClose())) return;
    terminalStore.getState().closeSession(session);
  }

  return { ...status, server, name, closeSession };
}
