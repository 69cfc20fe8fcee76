import Search from "lucide-react-native/icons/search";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddServerButton } from "~/components/servers/AddServerButton";
import { IconButton } from "~/components/ui/IconButton";
import { NoResultsState } from "~/components/ui/NoResultsState";
import { SearchField } from "~/components/ui/SearchField";
import { TitleBar } from "~/components/ui/TitleBar";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useServices } from "~/hooks/useServices";
import { useSortedServers } from "~/hooks/useSortedServers";
import { filterServers, listTags } from "~/lib/servers/server-list";
import { DashboardNotices } from "./DashboardNotices";
import { DashboardSummary } from "./DashboardSummary";
import { ServerCardList } from "./ServerCardList";
import { ServerFilterBar } from "./ServerFilterBar";

export function ServerListPane({ selectedServerId }: { selectedServerId: string | undefined }) {
  const { t } = useTranslation();
  const { metricsPoller } = useServices();
  const servers = useSortedServers();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [requestedTag, setRequestedTag] = useState<string | null>(null);
  const refresh = useAsyncAction(() => metricsPoller.checkServers(servers.map(({ id }) => id)));

  const tags = useMemo(() => listTags(servers), [servers]);
  const selectedTag = tags.find((tag) => tag === requestedTag) ?? null;
  const matchingServers = useMemo(
    () => filterServers(servers, query ?? "", selectedTag),
    [query, selectedTag, servers]
  );

  function clearFilters(): void {
    setQuery(null);
    setRequestedTag(null);
  }

  return (
    <>
      <TitleBar
        title={t("tabs.dashboard")}
        subtitle={<DashboardSummary onCheckAll={refresh.run} />}
      >
        <IconButton
          icon={Search}
          label={t("common.search")}
          onPress={() => setQuery(query === null ? "" : null)}
        />
        <AddServerButton isIconOnly />
      </TitleBar>
      {query !== null && (
        <SearchField
          className="px-4 pb-1"
          label={t("servers.search")}
          value={query}
          onChangeText={setQuery}
          onClose={() => setQuery(null)}
        />
      )}
      <ServerFilterBar tags={tags} selectedTag={selectedTag} onSelectTag={setRequestedTag} />
      <DashboardNotices />
      {matchingServers.length > 0 ? (
        <ServerCardList
          servers={matchingServers}
          selectedServerId={selectedServerId}
          isRefreshing={refresh.isRunning}
          onRefresh={refresh.run}
        />
      ) : (
        <NoResultsState onClear={clearFilters} />
      )}
    </>
  );
}
