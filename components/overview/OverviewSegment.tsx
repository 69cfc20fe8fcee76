import Activity from "lucide-react-native/icons/activity";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { OverviewCards } from "./OverviewCards";
import { OverviewSkeleton } from "./OverviewSkeleton";
import { StaleDataNotice } from "./StaleDataNotice";
import { ServerRemedyButton } from "~/components/servers/ServerRemedyButton";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorState } from "~/components/ui/ErrorState";
import { RefreshIndicator } from "~/components/ui/RefreshIndicator";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useContentPadding } from "~/hooks/useContentPadding";
import { useServerMetrics } from "~/hooks/useServerMetrics";
import { useServerState } from "~/hooks/useServerState";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";

export function OverviewSegment({ server }: { server: Server }) {
  const { t } = useTranslation();
  const { metricsPoller } = useServices();
  const { state, error } = useServerState(server);
  const { latestSample } = useServerMetrics(server.id);
  const contentPadding = useContentPadding();
  const refresh = useAsyncAction(() => metricsPoller.checkServers([server.id]));

  if (latestSample) {
    return (
      <ScrollView
        contentContainerStyle={contentPadding}
        refreshControl={<RefreshIndicator refreshing={refresh.isRunning} onRefresh={refresh.run} />}
      >
        <View className="gap-3">
          <StaleDataNotice server={server} />
          <OverviewCards server={server} latestSample={latestSample} />
        </View>
      </ScrollView>
    );
  }

  if (state === "noNetwork") {
    return (
      <EmptyState
        icon={WifiOff}
        color="warning"
        title={t("dashboard.noNetwork.title")}
        message={t("errors.networkUnreachable.message")}
      />
    );
  }
  if (error?.code === "metricsUnavailable") {
    return (
      <EmptyState
        icon={Activity}
        color="muted-foreground"
        title={t("errors.metricsUnavailable.title")}
        message={t("errors.metricsUnavailable.message")}
      />
    );
  }
  if (!error) return <OverviewSkeleton />;

  return (
    <ErrorState error={error}>
      <ServerRemedyButton server={server} />
    </ErrorState>
  );
}
