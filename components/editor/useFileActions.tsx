import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import TextWrap from "lucide-react-native/icons/text-wrap";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useCopyText } from "~/hooks/useCopyText";
import { useDraftGuard } from "~/hooks/useOpenFile";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { formatName } from "~/lib/files/file-name";
import { getBaseName } from "~/lib/files/remote-path";
import { type FileEditor, hasUnsavedEdits, type SaveSource } from "~/stores/files/file-editor";
import { SaveSheet } from "./SaveSheet";

export function useFileActions(editor: FileEditor) {
  const { t } = useTranslation();
  const { showMenu, showSheet } = useOverlays();
  const { filePreferenceStore, openFileStore, transferActions } = useServices();
  const copyText = useCopyText();
  const runAfterConfirmation = useDraftGuard();

  function reviewChanges(source: SaveSource): void {
    void editor.reviewChanges(source);
    showSheet((closeSheet) => <SaveSheet editor={editor} source={source} onClose={closeSheet} />);
  }

  function showFileMenu(): void {
    const state = editor.store.getState();
    const hasEdits = hasUnsavedEdits(state);
    const { wrapsLines } = filePreferenceStore.getState();
    const items = [
      {
        label: wrapsLines ? t("editor.unwrap") : t("editor.wrap"),
        icon: TextWrap,
        onPress: () => filePreferenceStore.setState({ wrapsLines: !wrapsLines }),
      },
      {
        label: t("editor.copyText"),
        icon: Copy,
        onPress: () => copyText(editor.store.getState().draft),
      },
      {
        label: t("files.download"),
        icon: Download,
        onPress: () => transferActions.downloadFiles(editor.serverId, [editor.path]),
      },
      {
        label: t("editor.reload"),
        icon: RefreshCw,
        onPress: () => runAfterConfirmation(editor, editor.loadFile),
      },
      !hasEdits &&
        editor.canRevert() && {
          label: t("editor.revert"),
          icon: RotateCcw,
          onPress: () => reviewChanges("history"),
        },
      hasEdits && {
        label: t("editor.discard"),
        icon: Trash,
        isDestructive: true,
        onPress: () => runAfterConfirmation(editor, editor.discardDraft),
      },
    ];

    showMenu({
      title: formatName(getBaseName(editor.path)),
      subtitle: formatName(editor.path),
      items: items.filter((item) => item !== false),
    });
  }

  return {
    reviewChanges,
    showFileMenu,
    closeFile: () => runAfterConfirmation(editor, () => openFileStore.getState().closeFile(editor)),
  };
}
