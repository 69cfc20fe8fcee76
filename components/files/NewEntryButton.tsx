import FilePlus from "lucide-react-native/icons/file-plus";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Plus from "lucide-react-native/icons/plus";
import Upload from "lucide-react-native/icons/upload";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "~/components/ui/IconButton";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { formatName, validateFileName } from "~/lib/files/file-name";
import { joinPath } from "~/lib/files/remote-path";
import type { RemoteFile } from "~/stores/files/file-editor";
import { NameList } from "./NameList";

interface NewEntryButtonProps {
  serverId: string;
  variant: "primary" | "plain";
  onOpenFile(remoteFile: RemoteFile): void;
}

/** Uploads to the current directory, or creates a directory or a file in it. */
export function NewEntryButton({ serverId, variant, onOpenFile }: NewEntryButtonProps) {
  const { t } = useTranslation();
  const { confirmAction, requestText, showMenu } = useOverlays();
  const { getFileBrowser, transferActions } = useServices();
  const browser = getFileBrowser(serverId);
  const listedPath = useStore(browser.store, ({ path, entries }) => entries && path);

  function confirmOverwrite(names: string[]): Promise<boolean> {
    return confirmAction({
      icon: Upload,
      title: t("files.overwrite.title", { count: names.length }),
      message: t("files.overwrite.message"),
      content: <NameList names={names} />,
      confirmLabel: t("files.overwrite.confirm"),
      cancelLabel: t("files.overwrite.skip"),
      isDestructive: true,
    });
  }

  function requestName(title: string, onSubmit: (name: string) => Promise<void>): void {
    requestText({
      title,
      label: t("serverForm.name"),
      submitLabel: t("files.create"),
      kind: "verbatim",
      validate: validateFileName,
      onSubmit,
    });
  }

  async function createFile(path: string): Promise<void> {
    await browser.createFile(path);
    onOpenFile({ serverId, path, attributes: null });
  }

  function showCreationMenu(directoryPath: string): void {
    showMenu({
      title: t("files.add"),
      subtitle: formatName(directoryPath),
      items: [
        {
          label: t("files.upload"),
          icon: Upload,
          onPress: () =>
            transferActions.pickAndUploadFiles({ serverId, directoryPath, confirmOverwrite }),
        },
        {
          label: t("files.newDirectory"),
          icon: FolderPlus,
          onPress: () =>
            requestName(t("files.newDirectory"), (name) =>
              browser.createDirectory(joinPath(directoryPath, name))
            ),
        },
        {
          label: t("files.newFile"),
          icon: FilePlus,
          onPress: () =>
            requestName(t("files.newFile"), (name) => createFile(joinPath(directoryPath, name))),
        },
      ],
    });
  }

  return (
    <IconButton
      variant={variant}
      color={variant === "plain" ? "primary" : undefined}
      icon={Plus}
      label={t("files.add")}
      isDisabled={!listedPath}
      onPress={() => listedPath && showCreationMenu(listedPath)}
    />
  );
}
