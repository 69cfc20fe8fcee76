import { useLocalSearchParams } from "expo-router";
import ServerOff from "lucide-react-native/icons/server-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/ui/EmptyState";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { Screen } from "~/components/ui/Screen";
import { useServer } from "~/hooks/useServers";
import type { Server } from "~/lib/servers/server";

/** The `Screen` of a route under `servers/[serverId]/`. It resolves that parameter to a server. */
export function ServerScreen({ children: renderContent }: { children(server: Server): ReactNode }) {
  const { t } = useTranslation();
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  const server = useServer(serverId);

  if (server) return <Screen>{renderContent(server)}</Screen>;
  return (
    <Screen>
      <NavigationBar title={t("tabs.dashboard")} />
      <EmptyState
        icon={ServerOff}
        color="muted-foreground"
        title={t("errors.serverNotFound.title")}
        message={t("errors.serverNotFound.message")}
      />
    </Screen>
  );
}
