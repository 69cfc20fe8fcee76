import Download from "lucide-react-native/icons/download";
import FileIcon from "lucide-react-native/icons/file";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { FileDetails } from "~/components/files/FileDetails";
import { LogSkeleton } from "~/components/logs/LogSkeleton";
import { Button } from "~/components/ui/Button";
import { ErrorState } from "~/components/ui/ErrorState";
import { Headline } from "~/components/ui/Headline";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { useErrorText } from "~/hooks/useErrorText";
import { useServices } from "~/hooks/useServices";
import { isSudoError } from "~/lib/commands/sudo-errors";
import { hasErrorCode } from "~/lib/errors/app-error";
import type { FileEditor } from "~/stores/files/file-editor";

/** Replaces the text of a file that is loading, has failed to load, or cannot be shown. */
export function FileFallback({ editor }: { editor: FileEditor }) {
  const { t } = useTranslation();
  const { transferActions } = useServices();
  const getErrorText = useErrorText();
  const error = useStore(editor.store, (state) => state.error);
  const { serverId, path, attributes, loadFile } = editor;

  if (!error) return <LogSkeleton />;

  if (!hasErrorCode(error, "binaryFile", "fileTooLarge", "notRegularFile")) {
    const offersSudo = error.code === "permissionDenied" || isSudoError(error);
    return (
      <ErrorState error={error} onRetry={loadFile}>
        {offersSudo && (
          <Button
            icon={ShieldCheck}
            label={t("editor.openWithSudo")}
            onPress={() => loadFile(true)}
          />
        )}
      </ErrorState>
    );
  }

  return (
    <ScrollContent>
      <View className="w-full max-w-[320px] gap-6 self-center pb-5 pt-8">
        <Headline icon={FileIcon} {...getErrorText(error)} />
        {error.code !== "notRegularFile" && (
          <Button
            icon={Download}
            label={t("files.download")}
            className="min-w-[220px] self-center"
            onPress={() => transferActions.downloadFiles(serverId, [path])}
          />
        )}
      </View>
      {attributes && <FileDetails path={path} attributes={attributes} />}
    </ScrollContent>
  );
}
