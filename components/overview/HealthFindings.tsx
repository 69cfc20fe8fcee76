import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { ListCard } from "~/components/ui/ListCard";
import { Text } from "~/components/ui/Text";
import type { PolledResource } from "~/hooks/usePolledResource";
import { useServerMetrics } from "~/hooks/useServerMetrics";
import { useServerState } from "~/hooks/useServerState";
import { type HealthReport, listFindings } from "~/lib/health/findings";
import type { Server } from "~/lib/servers/server";
import { FindingRow } from "./FindingRow";

const SUMMARY_ICONS = {
  checking: { icon: CircleDashed, color: "muted-foreground" },
  failed: { icon: CircleAlert, color: "warning" },
  healthy: { icon: CircleCheck, color: "success" },
} as const;

function HealthSummary({ status }: { status: keyof typeof SUMMARY_ICONS }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon {...SUMMARY_ICONS[status]} size={16} />
      <Text variant="secondary" className="shrink">
        {t(`health.summary.${status}`)}
      </Text>
    </View>
  );
}

interface HealthFindingsProps {
  server: Server;
  health: PolledResource<HealthReport>;
}

/** It renders nothing for an unreachable server, for which `StaleDataNotice` is the finding. */
export function HealthFindings({ server, health }: HealthFindingsProps) {
  const { state, error } = useServerState(server);
  const { samples } = useServerMetrics(server.id);
  const latestSample = samples.at(-1);
  const report = health.value;

  if (error || state === "noNetwork") return null;
  if (health.error) return <HealthSummary status="failed" />;
  if (!report || !latestSample) return <HealthSummary status="checking" />;

  const findings = listFindings({ report, latestSample, samples });
  if (findings.length === 0) {
    return <HealthSummary status={latestSample.areDisksStale ? "failed" : "healthy"} />;
  }

  return (
    <ListCard>
      {findings.map((finding, index) => (
        <FindingRow
          key={`${finding.kind} ${index}`}
          serverId={server.id}
          finding={finding}
          hasSystemd={report.hasSystemd}
        />
      ))}
    </ListCard>
  );
}
