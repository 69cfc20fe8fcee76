import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ServerErrorState } from "~/components/servers/ServerErrorState";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { ErrorState } from "~/components/ui/ErrorState";
import { NoResultsState } from "~/components/ui/NoResultsState";
import { NOTICE_BUTTON_PROPS } from "~/components/ui/Notice";
import { RefreshIndicator } from "~/components/ui/RefreshIndicator";
import { Text } from "~/components/ui/Text";
import { VirtualListCard } from "~/components/ui/VirtualListCard";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import type { EntryList } from "~/hooks/useEntryList";
import { useServices } from "~/hooks/useServices";
import { hasErrorCode } from "~/lib/errors/app-error";
import type { DirectoryEntry } from "~/lib/files/directory-entries";
import { getParentPath } from "~/lib/files/remote-path";
import type { Server } from "~/lib/servers/server";
import type { DirectoryState } from "~/stores/files/directory-store";
import { DirectorySkeleton } from "./DirectorySkeleton";

interface DirectoryContentProps {
  server: Server;
  directory: DirectoryState;
  list: EntryList;
  renderRow(entry: DirectoryEntry): ReactNode;
}

/** The rows of a directory, or the state that replaces them. */
export function DirectoryContent({ server, directory, list, renderRow }: DirectoryContentProps) {
  const { t } = useTranslation();
  const { filePreferenceStore } = useServices();
  const { path, entries, isPartial, error } = directory;
  const refresh = useAsyncAction(() => directory.refreshDirectory(true));

  if (path && hasErrorCode(error, "pathNotFound", "permissionDenied")) {
    return (
      <ErrorState error={error} onRetry={refresh.run}>
        <Button
          label={t("files.goUp")}
          onPress={() => directory.openDirectory(getParentPath(path))}
        />
      </ErrorState>
    );
  }

  if (list.visibleEntries.length === 0) {
    if (error) return <ServerErrorState server={server} error={error} onRetry={refresh.run} />;
    if (!entries || isPartial) return <DirectorySkeleton />;
    if (list.query) return <NoResultsState onClear={() => list.setQuery(null)} />;

    const textKey = entries.length > 0 ? "files.onlyHidden" : "files.empty";
    return (
      <EmptyState icon={FolderOpen} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
        {entries.length > 0 && (
          <Button
            variant="outline"
            label={t("files.showHidden")}
            onPress={() => filePreferenceStore.setState({ showsHiddenFiles: true })}
          />
        )}
      </EmptyState>
    );
  }

  const staleNotice = (
    <View className="pb-3">
      <ErrorNotice error={error}>
        <Text variant="secondary" className="mt-1">
          {t("files.stale")}
        </Text>
        <Button
          {...NOTICE_BUTTON_PROPS}
          label={t("common.retry")}
          isBusy={refresh.isRunning}
          onPress={refresh.run}
        />
      </ErrorNotice>
    </View>
  );

  return (
    <VirtualListCard
      items={list.visibleEntries}
      header={error ? staleNotice : undefined}
      refreshControl={<RefreshIndicator refreshing={refresh.isRunning} onRefresh={refresh.run} />}
      renderRow={renderRow}
    />
  );
}
