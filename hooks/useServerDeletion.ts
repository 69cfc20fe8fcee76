import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { assertIsNoJumpHost } from "~/lib/servers/jump-hosts";
import type { Server } from "~/lib/servers/server";
import { useOverlays } from "./useOverlays";
import { useServices } from "./useServices";

/** Returns a function that deletes a server after a confirmation, and resolves to whether it did. */
export function useServerDeletion() {
  const { t } = useTranslation();
  const { serverActions, serverStore } = useServices();
  const { confirmAction } = useOverlays();

  return async function confirmAndDeleteServer(server: Server): Promise<boolean> {
    assertIsNoJumpHost(serverStore.getState().servers, server.id);
    const isConfirmed = await confirmAction({
      icon: Trash,
      title: t("servers.delete.title", { name: server.name }),
      message: t("servers.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await serverActions.deleteServer(server.id);
    return isConfirmed;
  };
}
