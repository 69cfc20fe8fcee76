import Activity from "lucide-react-native/icons/activity";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { NoNetworkState } from "~/components/polling/NoNetworkState";
import { ServerRemedyButton } from "~/components/servers/ServerRemedyButton";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorState } from "~/components/ui/ErrorState";
import { RefreshIndicator } from "~/components/ui/RefreshIndicator";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useContentPadding } from "~/hooks/useContentPadding";
import { useHealthReport } from "~/hooks/useHealthReport";
import { useServerMetrics } from "~/hooks/useServerMetrics";
import { useServerState } from "~/hooks/useServerState";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";
import { HealthFindings } from "./HealthFindings";
import { OverviewCards } from "./OverviewCards";
import { OverviewSkeleton } from "./OverviewSkeleton";
import { StaleDataNotice } from "./StaleDataNotice";

export function OverviewSegment({ server }: { server: Server }) {
  const { t } = useTranslation();
  const { metricsPoller } = useServices();
  const { state, error } = useServerState(server);
  const { latestSample } = useServerMetrics(server.id);
  const contentPadding = useContentPadding();
  const health = useHealthReport(server.id);
  const refresh = useAsyncAction(() =>
    Promise.all([metricsPoller.checkServers([server.id]), health.refreshData(false)])
  );

  if (latestSample) {
    return (
      <ScrollView
        contentContainerStyle={contentPadding}
        refreshControl={<RefreshIndicator refreshing={refresh.isRunning} onRefresh={refresh.run} />}
      >
        <View className="gap-3">
          <StaleDataNotice server={server} />
          <HealthFindings server={server} health={health} />
          <OverviewCards server={server} latestSample={latestSample} health={health} />
        </View>
      </ScrollView>
    );
  }

  if (state === "noNetwork") return <NoNetworkState />;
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
