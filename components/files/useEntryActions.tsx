import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import Info from "lucide-react-native/icons/info";
import Pencil from "lucide-react-native/icons/pencil";
import Shield from "lucide-react-native/icons/shield";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useCopyText } from "~/hooks/useCopyText";
import type { EntryList } from "~/hooks/useEntryList";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { type DirectoryEntry, isDirectory, isRegularFile } from "~/lib/files/directory-entries";
import { formatName, validateFileName } from "~/lib/files/file-name";
import type { FileBrowser } from "~/stores/files/file-browser";
import type { RemoteFile } from "~/stores/files/file-editor";
import { DeletionSheet } from "./DeletionSheet";
import { FileDetails } from "./FileDetails";
import { PermissionEditor } from "./PermissionEditor";

export type EntryActions = ReturnType<typeof useEntryActions>;

export function useEntryActions(
  browser: FileBrowser,
  list: EntryList,
  onOpenFile: (remoteFile: RemoteFile) => void
) {
  const { t } = useTranslation();
  const { requestText, runAction, showMenu, showSheet, showToast } = useOverlays();
  const { transferActions } = useServices();
  const copyText = useCopyText();
  const { serverId } = browser;

  function openEntry(entry: DirectoryEntry): void {
    if (isDirectory(entry)) void browser.openDirectory(entry.path);
    else onOpenFile({ serverId, path: entry.path, attributes: entry.target });
  }

  function downloadEntries(entries: DirectoryEntry[]): Promise<void> {
    return runAction(() => {
      const paths = entries.filter(isRegularFile).map(({ path }) => path);
      transferActions.downloadFiles(serverId, paths);
      if (paths.length < entries.length) showToast(t("files.directoriesSkipped"));
      list.endSelection();
    });
  }

  function confirmDeletion(entries: DirectoryEntry[]): void {
    showSheet((closeSheet) => (
      <DeletionSheet
        browser={browser}
        entries={entries}
        onDeleted={list.endSelection}
        onClose={closeSheet}
      />
    ));
  }

  function requestNewName({ name, path }: DirectoryEntry): void {
    requestText({
      title: t("files.rename"),
      label: t("serverForm.name"),
      submitLabel: t("files.rename"),
      kind: "verbatim",
      initialValue: name,
      validate: validateFileName,
      onSubmit: (newName) => browser.renamePath(path, newName),
    });
  }

  function editPermissions({ name, path, link }: DirectoryEntry, initialMode: number): void {
    showSheet((closeSheet) => (
      <PermissionEditor
        name={formatName(link?.targetPath ?? name)}
        initialMode={initialMode}
        onSubmit={(mode) => browser.changeMode(path, mode)}
        onClose={closeSheet}
      />
    ));
  }

  function showDetails(entry: DirectoryEntry): void {
    showSheet(() => (
      <>
        <SheetTitle title={formatName(entry.name)} />
        <FileDetails path={entry.path} attributes={entry.target ?? entry} />
      </>
    ));
  }

  function showEntryMenu(entry: DirectoryEntry): void {
    const { target } = entry;
    const items = [
      isRegularFile(entry) && {
        label: t("files.download"),
        icon: Download,
        onPress: () => downloadEntries([entry]),
      },
      { label: t("files.rename"), icon: Pencil, onPress: () => requestNewName(entry) },
      target !== null && {
        label: t("files.permissions.title"),
        icon: Shield,
        onPress: () => editPermissions(entry, target.mode),
      },
      { label: t("files.copyPath"), icon: Copy, onPress: () => copyText(entry.path) },
      { label: t("common.details"), icon: Info, onPress: () => showDetails(entry) },
      {
        label: t("common.delete"),
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmDeletion([entry]),
      },
    ];
    showMenu({ title: formatName(entry.name), items: items.filter((item) => item !== false) });
  }

  return { openEntry, downloadEntries, confirmDeletion, showEntryMenu };
}
