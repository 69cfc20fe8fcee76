import { useRouter } from "expo-router";
import Cog from "lucide-react-native/icons/cog";
import ListTree from "lucide-react-native/icons/list-tree";
import { useTranslation } from "react-i18next";
import { Badge } from "~/components/ui/Badge";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import type { PolledResource } from "~/hooks/usePolledResource";
import type { HealthReport } from "~/lib/health/findings";
import { getProcessesRoute, getUnitRoute } from "~/lib/health/routes";

interface ToolsCardProps {
  serverId: string;
  health: PolledResource<HealthReport>;
}

export function ToolsCard({ serverId, health: { value: report, isStale } }: ToolsCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const failedCount = report && !isStale ? report.failedUnitNames.length : 0;

  return (
    <ListCard>
      <ListRow
        icon={ListTree}
        title={t("processes.title")}
        onPress={() => router.push(getProcessesRoute(serverId))}
      />
      {report?.hasSystemd && (
        <ListRow
          icon={Cog}
          title={t("systemd.title")}
          trailing={
            failedCount > 0 && (
              <Badge color="destructive" label={t("systemd.failedCount", { count: failedCount })} />
            )
          }
          onPress={() => router.push(getUnitRoute(serverId))}
        />
      )}
    </ListCard>
  );
}
