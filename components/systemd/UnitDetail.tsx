import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ResourceFallback } from "~/components/polling/ResourceFallback";
import { StaleContentNotice } from "~/components/polling/StaleContentNotice";
import { Badge } from "~/components/ui/Badge";
import { CodeBlock } from "~/components/ui/CodeBlock";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { Notice } from "~/components/ui/Notice";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { Section } from "~/components/ui/Section";
import { Skeleton } from "~/components/ui/Skeleton";
import { Text } from "~/components/ui/Text";
import { usePolledResource } from "~/hooks/usePolledResource";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";
import type { ConnectionTarget } from "~/lib/ssh/connection-pool";
import { formatUnitName } from "~/lib/systemd/unit";
import { listUnitActions } from "~/lib/systemd/unit-status";
import { JournalRow } from "./JournalRow";
import { UnitActionButtons } from "./UnitActionButtons";
import { UnitStatusSection } from "./UnitStatusSection";
import { getUnitColor } from "./unit-state-colors";

export function UnitDetail({ server, unitName }: { server: Server; unitName: string }) {
  const { t } = useTranslation();
  const { systemdClient } = useServices();
  const readValue = useCallback(
    (target: ConnectionTarget) => systemdClient.readStatus(target, unitName),
    [systemdClient, unitName]
  );
  const resource = usePolledResource({ serverId: server.id, readValue });
  const { value: status, isStale } = resource;

  return (
    <>
      <NavigationBar title={formatUnitName(unitName)} subtitle={server.name}>
        {status && (
          <View className="mr-2.5 max-w-[45%]">
            <Badge
              color={getUnitColor(status.state, isStale)}
              label={t(`systemd.states.${status.state}`)}
            />
          </View>
        )}
      </NavigationBar>
      {status ? (
        <ScrollContent>
          {isStale && <StaleContentNotice server={server} resource={resource} />}
          <Text color="muted-foreground" className="px-1">
            {status.description}
          </Text>
          {status.failure !== null && (
            <Notice
              tone="error"
              title={t("systemd.failure.title")}
              message={t("systemd.failure.message", { result: status.failure })}
            />
          )}
          <UnitActionButtons
            serverId={server.id}
            unitName={unitName}
            actions={listUnitActions(status)}
            onFinish={resource.refreshAfterChange}
          />
          <JournalRow serverId={server.id} unitName={unitName} />
          <UnitStatusSection status={status} />
          {status.unitFilePath !== null && (
            <Section title={t("systemd.status.unitFile")}>
              <CodeBlock text={status.unitFilePath} />
            </Section>
          )}
        </ScrollContent>
      ) : (
        <ResourceFallback server={server} resource={resource}>
          <ScrollContent>
            <Skeleton className="my-1 h-[13px] w-48" />
            <Skeleton className="h-12 rounded-xl" />
            <Skeleton className="h-14 rounded-2xl" />
            <Skeleton className="mt-7 h-48 rounded-2xl" />
          </ScrollContent>
        </ResourceFallback>
      )}
    </>
  );
}
