import ChevronRight from "lucide-react-native/icons/chevron-right";
import Copy from "lucide-react-native/icons/copy";
import File from "lucide-react-native/icons/file";
import Folder from "lucide-react-native/icons/folder";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { IconTile } from "~/components/ui/IconTile";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useFormatters } from "~/hooks/useFormatters";
import type { DiskUsageEntry } from "~/lib/health/disk-usage";
import { calculatePercent } from "~/lib/metrics/usage-level";

interface DiskUsageRowProps {
  entry: DiskUsageEntry;
  totalBytes: number;
  onPress(): void;
}

export function DiskUsageRow({
  entry: { name, sizeBytes, isDirectory },
  totalBytes,
  onPress,
}: DiskUsageRowProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();

  return (
    <Touchable
      accessibilityHint={isDirectory ? undefined : t("diskUsage.copyPath")}
      className="flex-row items-center gap-3 py-3 pl-4 pr-3"
      onPress={onPress}
    >
      <IconTile
        icon={isDirectory ? Folder : File}
        color={isDirectory ? "primary" : "muted-foreground"}
      />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-3">
          <Text variant="mono" numberOfLines={1} ellipsizeMode="middle" className="flex-1">
            {name}
          </Text>
          <Text variant="mono" className="font-mono-semibold">
            {formatBytes(sizeBytes)}
          </Text>
        </View>
        <ProgressBar percent={calculatePercent(sizeBytes, totalBytes)} color="disk" />
      </View>
      <Icon icon={isDirectory ? ChevronRight : Copy} size={16} />
    </Touchable>
  );
}
