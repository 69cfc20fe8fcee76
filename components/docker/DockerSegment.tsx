import { useRouter } from "expo-router";
import ContainerIcon from "lucide-react-native/icons/container";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { NoResultsState } from "~/components/ui/NoResultsState";
import { useContainerList } from "~/hooks/useDockerHost";
import { buildListItems, NO_CONTAINER_FILTER } from "~/lib/docker/container-list";
import type { Server } from "~/lib/servers/server";
import { ContainerFilterBar } from "./ContainerFilterBar";
import { ContainerList } from "./ContainerList";
import { ContainerListSkeleton } from "./ContainerListSkeleton";
import { DockerFallback } from "./DockerFallback";
import { SudoToggleButton } from "./SudoToggleButton";

export function DockerSegment({ server }: { server: Server }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { containers, isStale } = useContainerList(server.id);
  const [filter, setFilter] = useState(NO_CONTAINER_FILTER);
  const items = useMemo(() => buildListItems(containers ?? [], filter), [containers, filter]);
  const openCreateForm = () => router.push(`/servers/${server.id}/containers/new`);

  if (!containers) {
    return (
      <DockerFallback server={server}>
        <ContainerListSkeleton />
      </DockerFallback>
    );
  }

  if (containers.length === 0) {
    return (
      <DockerFallback server={server}>
        <EmptyState
          icon={ContainerIcon}
          title={t("docker.empty.title")}
          message={t("docker.empty.message")}
        >
          <Button icon={Plus} label={t("docker.create.title")} onPress={openCreateForm} />
          <SudoToggleButton server={server} variant="link" />
        </EmptyState>
      </DockerFallback>
    );
  }

  return (
    <>
      <ContainerFilterBar
        containers={containers}
        filter={filter}
        onChange={setFilter}
        onCreate={openCreateForm}
      />
      {items.length > 0 ? (
        <ContainerList server={server} items={items} isStale={isStale} />
      ) : (
        <NoResultsState onClear={() => setFilter(NO_CONTAINER_FILTER)} />
      )}
    </>
  );
}
