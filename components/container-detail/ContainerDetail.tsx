import { useRouter } from "expo-router";
import PackageX from "lucide-react-native/icons/package-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DockerFallback } from "~/components/docker/DockerFallback";
import { Badge } from "~/components/ui/Badge";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { Skeleton } from "~/components/ui/Skeleton";
import { useBackAfterRemoval } from "~/hooks/useBackAfterRemoval";
import { useContainerActivity, useContainerList } from "~/hooks/useDockerHost";
import { getContainerColor } from "~/lib/docker/container-list";
import type { Server } from "~/lib/servers/server";
import { ContainerSections } from "./ContainerSections";

export function ContainerDetail({ server, containerId }: { server: Server; containerId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { containers, isStale } = useContainerList(server.id);
  const { pendingAction } = useContainerActivity(server.id, containerId);
  const container = containers?.find(({ id }) => id === containerId);
  useBackAfterRemoval(server.id, containerId);

  if (container) {
    const stateColor = isStale ? "muted-foreground" : getContainerColor(container);
    return (
      <>
        <NavigationBar title={container.name} subtitle={`${container.image} · ${server.name}`}>
          <View className="mr-2.5 max-w-[45%]">
            {pendingAction ? (
              <Badge label={t(`docker.pending.${pendingAction}`)} />
            ) : (
              <Badge color={stateColor} label={t(`docker.state.${container.state}`)} />
            )}
          </View>
        </NavigationBar>
        <ContainerSections server={server} container={container} isStale={isStale} />
      </>
    );
  }

  return (
    <>
      <NavigationBar title={containerId} subtitle={server.name} />
      <DockerFallback server={server}>
        {containers ? (
          <EmptyState
            icon={PackageX}
            color="muted-foreground"
            title={t("errors.containerNotFound.title")}
            message={t("errors.containerNotFound.message")}
          >
            <Button variant="outline" label={t("docker.detail.backToList")} onPress={router.back} />
          </EmptyState>
        ) : (
          <ScrollContent>
            <Skeleton className="h-12 rounded-xl" />
            <Skeleton className="mt-7 h-36 rounded-2xl" />
          </ScrollContent>
        )}
      </DockerFallback>
    </>
  );
}
