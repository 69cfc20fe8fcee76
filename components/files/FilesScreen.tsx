import { useIsFocused, useRouter } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Folder from "lucide-react-native/icons/folder";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { FileView } from "~/components/editor/FileView";
import { AddServerButton } from "~/components/servers/AddServerButton";
import { EmptyState } from "~/components/ui/EmptyState";
import { Screen } from "~/components/ui/Screen";
import { SplitPanes } from "~/components/ui/SplitPanes";
import { TitleBar } from "~/components/ui/TitleBar";
import { useIsWideLayout } from "~/hooks/useIsWideLayout";
import { useOpenFile } from "~/hooks/useOpenFile";
import { useServer, useServers } from "~/hooks/useServers";
import { useServices } from "~/hooks/useServices";
import { DirectoryBrowser } from "./DirectoryBrowser";
import { FilesTitleBar } from "./FilesTitleBar";
import { NewEntryButton } from "./NewEntryButton";

export function FilesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { filePreferenceStore, openFileStore } = useServices();
  const [firstServer] = useServers();
  const server = useServer(useStore(filePreferenceStore, (state) => state.serverId)) ?? firstServer;
  const { pane: editor, movePaneToScreen } = useStore(openFileStore);
  const isWideLayout = useIsWideLayout();
  const openFile = useOpenFile(isWideLayout ? "pane" : "screen");
  const hasLostPane = useIsFocused() && !isWideLayout && editor !== null;

  useEffect(() => {
    if (!hasLostPane) return;
    movePaneToScreen();
    router.navigate("/file");
  }, [hasLostPane, movePaneToScreen, router]);

  if (!server) {
    return (
      <Screen>
        <TitleBar title={t("tabs.files")} />
        <EmptyState
          icon={Folder}
          title={t("files.noServer.title")}
          message={t("files.noServer.message")}
        >
          <AddServerButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <SplitPanes
        list={
          <>
            <FilesTitleBar server={server}>
              <NewEntryButton serverId={server.id} variant="primary" onOpenFile={openFile} />
            </FilesTitleBar>
            <DirectoryBrowser
              server={server}
              openPath={editor?.serverId === server.id ? editor.path : undefined}
              onOpenFile={openFile}
            />
          </>
        }
        detail={
          editor ? (
            <FileView key={editor.id} editor={editor} presentation="pane" />
          ) : (
            <EmptyState
              icon={FileText}
              color="muted-foreground"
              title={t("files.noFile.title")}
              message={t("files.noFile.message")}
            />
          )
        }
      />
    </Screen>
  );
}
