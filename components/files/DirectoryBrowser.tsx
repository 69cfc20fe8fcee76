import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TransferCard } from "~/components/transfers/TransferCard";
import { SearchField } from "~/components/ui/SearchField";
import { useBackButton } from "~/hooks/useBackButton";
import { useDirectory } from "~/hooks/useDirectory";
import { useEntryList } from "~/hooks/useEntryList";
import { useServices } from "~/hooks/useServices";
import { getParentPath } from "~/lib/files/remote-path";
import type { Server } from "~/lib/servers/server";
import type { DirectoryState } from "~/stores/files/directory-store";
import type { FileBrowser } from "~/stores/files/file-browser";
import type { RemoteFile } from "~/stores/files/file-editor";
import { DirectoryContent } from "./DirectoryContent";
import { DirectoryToolbar } from "./DirectoryToolbar";
import { EntryRow } from "./EntryRow";
import { SelectionToolbar } from "./SelectionToolbar";
import { useEntryActions } from "./useEntryActions";

interface DirectoryBrowserProps {
  server: Server;
  /** The file that the pane beside the browser shows. */
  openPath?: string;
  /** A further button of the toolbar. */
  action?: ReactNode;
  onOpenFile(remoteFile: RemoteFile): void;
}

interface DirectoryViewProps extends DirectoryBrowserProps {
  browser: FileBrowser;
  directory: DirectoryState;
}

function DirectoryView({
  server,
  openPath,
  action,
  onOpenFile,
  browser,
  directory,
}: DirectoryViewProps) {
  const { t } = useTranslation();
  const list = useEntryList(directory.entries);
  const actions = useEntryActions(browser, list, onOpenFile);
  const { query, selectedNames } = list;
  const path = directory.path ?? "/";

  function handleBack(): void {
    if (selectedNames) list.endSelection();
    else if (query !== null) list.setQuery(null);
    else void browser.openDirectory(getParentPath(path));
  }
  useBackButton(
    handleBack,
    useIsFocused() && (selectedNames !== null || query !== null || path !== "/")
  );

  function renderToolbar() {
    if (selectedNames) return <SelectionToolbar list={list} actions={actions} />;
    if (query === null) {
      return (
        <DirectoryToolbar
          browser={browser}
          path={directory.path}
          list={list}
          onOpenFile={onOpenFile}
        >
          {action}
        </DirectoryToolbar>
      );
    }
    return (
      <SearchField
        label={t("files.filter")}
        value={query}
        className="px-4 pb-2"
        onChangeText={list.setQuery}
        onClose={() => list.setQuery(null)}
      />
    );
  }

  return (
    <>
      {renderToolbar()}
      <DirectoryContent
        server={server}
        directory={directory}
        list={list}
        renderRow={(entry) => (
          <EntryRow
            entry={entry}
            isOpen={entry.path === openPath}
            isSelected={selectedNames?.has(entry.name)}
            onOpen={actions.openEntry}
            onToggle={list.toggleEntry}
            onShowMenu={actions.showEntryMenu}
          />
        )}
      />
    </>
  );
}

/** The browser of the Files tab and of Server detail. Its filter and selection end with a directory. */
export function DirectoryBrowser(props: DirectoryBrowserProps) {
  const browser = useServices().getFileBrowser(props.server.id);
  const directory = useDirectory(browser);

  return (
    <>
      <DirectoryView
        key={`${browser.serverId}:${directory.path}`}
        {...props}
        browser={browser}
        directory={directory}
      />
      <TransferCard />
    </>
  );
}
