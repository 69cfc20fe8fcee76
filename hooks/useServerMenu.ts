import { useRouter } from "expo-router";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { formatLogin, type Server } from "~/lib/servers/server";
import { type MenuItem, useOverlays } from "./useOverlays";
import { useServerDeletion } from "./useServerDeletion";

/** Returns a function that shows the server's menu, with `leadingItems` above the standard ones. */
export function useServerMenu(server: Server) {
  const { t } = useTranslation();
  const router = useRouter();
  const { showMenu } = useOverlays();
  const confirmAndDeleteServer = useServerDeletion();

  async function deleteServer(): Promise<void> {
    const isDeleted = await confirmAndDeleteServer(server);
    if (isDeleted && router.canDismiss()) router.dismissTo("/");
  }

  return function showServerMenu(leadingItems: MenuItem[] = []): void {
    showMenu({
      title: server.name,
      subtitle: formatLogin(server),
      items: [
        ...leadingItems,
        {
          label: t("common.edit"),
          icon: Pencil,
          onPress: () => router.push(`/servers/${server.id}/edit`),
        },
        {
          label: t("common.duplicate"),
          icon: CopyPlus,
          onPress: () => router.push(`/servers/new?sourceServerId=${server.id}`),
        },
        {
          label: t("common.delete"),
          icon: Trash,
          isDestructive: true,
          onPress: deleteServer,
        },
      ],
    });
  };
}
