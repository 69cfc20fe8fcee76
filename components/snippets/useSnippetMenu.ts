import { useRouter } from "expo-router";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import ListChecks from "lucide-react-native/icons/list-checks";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import type { Snippet } from "~/lib/snippets/snippet";

/** Returns a function that shows the snippet's menu. */
export function useSnippetMenu({ id, title }: Snippet, onDeleted?: () => void): () => void {
  const { t } = useTranslation();
  const router = useRouter();
  const { snippetActions } = useServices();
  const { confirmAction, showMenu } = useOverlays();

  async function confirmAndDeleteSnippet(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: Trash,
      title: t("snippets.delete.title", { title }),
      message: t("snippets.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    snippetActions.deleteSnippet(id);
    onDeleted?.();
  }

  return function showSnippetMenu() {
    const links = [
      { label: t("snippets.targets.title"), icon: ListChecks, path: `/snippets/${id}/targets` },
      { label: t("common.edit"), icon: Pencil, path: `/snippets/${id}/edit` },
      { label: t("common.duplicate"), icon: CopyPlus, path: `/snippets/new?sourceId=${id}` },
    ];
    showMenu({
      title,
      items: [
        ...links.map(({ path, ...item }) => ({ ...item, onPress: () => router.navigate(path) })),
        {
          label: t("common.delete"),
          icon: Trash,
          isDestructive: true,
          onPress: confirmAndDeleteSnippet,
        },
      ],
    });
  };
}
