import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FolderInput from "lucide-react-native/icons/folder-input";
import House from "lucide-react-native/icons/house";
import ListChecks from "lucide-react-native/icons/list-checks";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { TransferSheet } from "~/components/transfers/TransferSheet";
import { IconButton } from "~/components/ui/IconButton";
import { Spinner } from "~/components/ui/Spinner";
import { useCopyText } from "~/hooks/useCopyText";
import type { EntryList } from "~/hooks/useEntryList";
import { useOverlays } from "~/hooks/useOverlays";
import { formatName } from "~/lib/files/file-name";
import type { FileBrowser } from "~/stores/files/file-browser";
import type { RemoteFile } from "~/stores/files/file-editor";
import { Breadcrumbs } from "./Breadcrumbs";
import { ListOptions } from "./ListOptions";

interface DirectoryToolbarProps {
  browser: FileBrowser;
  path: string | null;
  list: EntryList;
  children?: ReactNode;
  onOpenFile(remoteFile: RemoteFile): void;
}

export function DirectoryToolbar({
  browser,
  path,
  list,
  children,
  onOpenFile,
}: DirectoryToolbarProps) {
  const { t } = useTranslation();
  const { requestText, showMenu, showSheet } = useOverlays();
  const copyText = useCopyText();
  const isPartial = useStore(browser.store, (state) => state.isPartial);

  function requestPath(initialValue: string): void {
    requestText({
      title: t("files.goToPath.title"),
      label: t("files.path"),
      hint: t("files.goToPath.hint"),
      submitLabel: t("files.open"),
      kind: "code",
      initialValue,
      async onSubmit(typedPath) {
        const remoteFile = await browser.goToPath(typedPath);
        if (remoteFile) onOpenFile(remoteFile);
      },
    });
  }

  function showDirectoryMenu(): void {
    const directoryItems = path
      ? [
          { label: t("files.goToPath.title"), icon: FolderInput, onPress: () => requestPath(path) },
          { label: t("files.home"), icon: House, onPress: () => browser.goToPath("~") },
          { label: t("files.select"), icon: ListChecks, onPress: () => list.selectEntries([]) },
          { label: t("files.copyPath"), icon: Copy, onPress: () => copyText(path) },
        ]
      : [];

    showMenu({
      title: path ? formatName(path) : t("tabs.files"),
      items: [
        ...directoryItems,
        {
          label: t("files.refresh"),
          icon: RefreshCw,
          onPress: () => browser.refreshDirectory(true),
        },
        {
          label: t("transfers.title"),
          icon: Download,
          onPress: () => showSheet(() => <TransferSheet />),
        },
      ],
    });
  }

  return (
    <View className="-mt-1.5 min-h-12 flex-row items-center pb-1 pr-2">
      <View className="flex-1">
        {path && <Breadcrumbs path={path} onSelect={browser.openDirectory} />}
      </View>
      {isPartial && <Spinner />}
      <IconButton
        variant="plain"
        icon={Search}
        label={t("files.filter")}
        onPress={() => list.setQuery("")}
      />
      <IconButton
        variant="plain"
        icon={ArrowDownUp}
        label={t("common.sort")}
        onPress={() => showSheet((closeSheet) => <ListOptions onClose={closeSheet} />)}
      />
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t("files.directoryActions")}
        onPress={showDirectoryMenu}
      />
      {children}
    </View>
  );
}
