import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { Button } from "~/components/ui/Button";
import { IconButton } from "~/components/ui/IconButton";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { useServer } from "~/hooks/useServers";
import { formatName } from "~/lib/files/file-name";
import { getBaseName, getParentPath } from "~/lib/files/remote-path";
import { type FileEditor, hasUnsavedEdits } from "~/stores/files/file-editor";
import type { FilePresentation } from "~/stores/files/open-file-store";
import { useFileActions } from "./useFileActions";

interface FileHeaderProps {
  editor: FileEditor;
  presentation: FilePresentation;
  onSearch(): void;
}

export function FileHeader({ editor, presentation, onSearch }: FileHeaderProps) {
  const { t } = useTranslation();
  const server = useServer(editor.serverId);
  const { closeFile, reviewChanges, showFileMenu } = useFileActions(editor);
  const hasEdits = useStore(editor.store, hasUnsavedEdits);
  const [file, isEditing, isBusy, usesSudo] = useStore(
    editor.store,
    useShallow((state) => [state.file, state.isEditing, state.isBusy, state.usesSudo] as const)
  );
  const location = [usesSudo && "sudo", server?.name, formatName(getParentPath(editor.path))];

  return (
    <NavigationBar
      title={formatName(getBaseName(editor.path))}
      subtitle={location.filter(Boolean).join(" · ")}
      leading={
        presentation === "pane" ? (
          <IconButton variant="plain" icon={X} label={t("editor.close")} onPress={closeFile} />
        ) : undefined
      }
    >
      {file && !isEditing && (
        <IconButton variant="plain" icon={Search} label={t("editor.search")} onPress={onSearch} />
      )}
      {file?.isValidUtf8 && !isEditing && (
        <IconButton
          variant="plain"
          color="primary"
          icon={Pencil}
          label={t("common.edit")}
          isDisabled={isBusy}
          onPress={editor.startEditing}
        />
      )}
      {isEditing && (
        <Button
          size="compact"
          variant={hasEdits ? "primary" : "link"}
          label={hasEdits ? t("common.save") : t("common.done")}
          isDisabled={isBusy}
          onPress={hasEdits ? () => reviewChanges("draft") : editor.discardDraft}
        />
      )}
      {file && (
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={t("editor.actions")}
          isBusy={isBusy}
          onPress={showFileMenu}
        />
      )}
    </NavigationBar>
  );
}
