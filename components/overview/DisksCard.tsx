import { useRouter } from "expo-router";
import HardDrive from "lucide-react-native/icons/hard-drive";
import { useTranslation } from "react-i18next";
import { Badge } from "~/components/ui/Badge";
import { Text } from "~/components/ui/Text";
import { getDiskUsageRoute } from "~/lib/health/routes";
import type { MetricSample } from "~/lib/metrics/metric-sample";
import { DiskRow } from "./DiskRow";
import { MetricCard } from "./MetricCard";

interface DisksCardProps {
  serverId: string;
  sample: MetricSample;
  isStale: boolean;
}

export function DisksCard({ serverId, sample, isStale }: DisksCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { disks, areDisksStale } = sample;

  return (
    <MetricCard
      icon={HardDrive}
      color="disk"
      title={t("overview.disks")}
      trailing={areDisksStale && <Badge color="warning" label={t("overview.disksStale.badge")} />}
    >
      {areDisksStale && <Text variant="caption">{t("overview.disksStale.message")}</Text>}
      {disks.length === 0 && !areDisksStale && (
        <Text variant="caption">{t("overview.noDisks")}</Text>
      )}
      {disks.map((disk) => (
        <DiskRow
          key={disk.mount}
          disk={disk}
          isStale={isStale || areDisksStale}
          onPress={() => router.push(getDiskUsageRoute(serverId, disk.mount))}
        />
      ))}
    </MetricCard>
  );
}
