import { View } from "react-native";
import type { ChartHistory } from "~/components/metrics/TimeChart";
import { useLayoutWidth } from "~/hooks/useLayoutWidth";
import type { PolledResource } from "~/hooks/usePolledResource";
import { useServerMetrics } from "~/hooks/useServerMetrics";
import { useServerState } from "~/hooks/useServerState";
import type { HealthReport } from "~/lib/health/findings";
import type { MetricSample } from "~/lib/metrics/metric-sample";
import { calculateTimeAxis } from "~/lib/metrics/sample-history";
import type { Server } from "~/lib/servers/server";
import { CpuCard } from "./CpuCard";
import { DisksCard } from "./DisksCard";
import { InterfacesCard } from "./InterfacesCard";
import { MemoryCard } from "./MemoryCard";
import { NetworkCard } from "./NetworkCard";
import { SystemCard } from "./SystemCard";
import { ToolsCard } from "./ToolsCard";

const MIN_TWO_COLUMN_WIDTH = 600;

interface OverviewCardsProps {
  server: Server;
  latestSample: MetricSample;
  health: PolledResource<HealthReport>;
}

export function OverviewCards({ server, latestSample, health }: OverviewCardsProps) {
  const { state } = useServerState(server);
  const { samples, systemInfo } = useServerMetrics(server.id);
  const { width, handleLayout } = useLayoutWidth();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const columnClassName = hasTwoColumns ? "flex-1" : "";

  const isStale = state !== "online" || samples.length === 0;
  const timeAxis = calculateTimeAxis([...samples, latestSample], server.pollSec);
  const history: ChartHistory = { samples, latestSample, timeAxis, isStale };

  return (
    <View className="gap-3" onLayout={handleLayout}>
      <View className={hasTwoColumns ? "flex-row gap-3" : "gap-3"}>
        <View className={columnClassName}>
          <CpuCard history={history} />
        </View>
        <View className={columnClassName}>
          <MemoryCard history={history} />
        </View>
      </View>
      <NetworkCard history={history} />
      <DisksCard serverId={server.id} sample={latestSample} isStale={isStale} />
      <ToolsCard serverId={server.id} health={health} />
      <InterfacesCard interfaces={latestSample.interfaces} isStale={isStale} />
      <SystemCard server={server} sample={latestSample} systemInfo={systemInfo} />
    </View>
  );
}
