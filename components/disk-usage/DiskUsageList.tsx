import { useRouter } from "expo-router";
import FolderOpen from "lucide-react-native/icons/folder-open";
import ShieldOff from "lucide-react-native/icons/shield-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { CopyButton } from "~/components/ui/CopyButton";
import { EmptyState } from "~/components/ui/EmptyState";
import { Notice, NOTICE_BUTTON_PROPS } from "~/components/ui/Notice";
import { Text } from "~/components/ui/Text";
import { VirtualListCard } from "~/components/ui/VirtualListCard";
import { useCopyText } from "~/hooks/useCopyText";
import { useFormatters } from "~/hooks/useFormatters";
import { joinPath } from "~/lib/files/remote-path";
import type { DiskUsage, DiskUsageEntry } from "~/lib/health/disk-usage";
import { getDiskUsageRoute } from "~/lib/health/routes";
import { DiskUsageRow } from "./DiskUsageRow";

interface DiskUsageListProps {
  serverId: string;
  directoryPath: string;
  usage: DiskUsage;
  usesSudo: boolean;
  onUseSudo(): void;
}

export function DiskUsageList({
  serverId,
  directoryPath,
  usage,
  usesSudo,
  onUseSudo,
}: DiskUsageListProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatBytes } = useFormatters();
  const copyText = useCopyText();
  const { entries, totalBytes, isPartial, isTruncated } = usage;

  function selectEntry({ name, isDirectory }: DiskUsageEntry): void {
    const path = joinPath(directoryPath, name);
    if (isDirectory) router.push(getDiskUsageRoute(serverId, path, usesSudo));
    else void copyText(path);
  }

  if (entries.length === 0 && !isPartial) {
    return (
      <EmptyState
        icon={FolderOpen}
        title={t("diskUsage.empty.title")}
        message={t("diskUsage.empty.message")}
      />
    );
  }

  const header = (
    <View className="gap-3 pb-3">
      <Card className="flex-row items-center py-3.5 pl-4 pr-1">
        <View className="flex-1 gap-0.5">
          <Text variant="monoStrong" className="text-[26px] leading-[32px]">
            {formatBytes(totalBytes)}
          </Text>
          <Text variant="monoCaption" selectable>
            {directoryPath}
          </Text>
          {isTruncated && (
            <Text variant="caption">
              {t("diskUsage.truncated", { entryCount: entries.length })}
            </Text>
          )}
        </View>
        <CopyButton label={t("diskUsage.copyPath")} getText={() => directoryPath} />
      </Card>
      {isPartial && (
        <Notice
          tone="warning"
          icon={ShieldOff}
          title={t("diskUsage.partial.title")}
          message={t("diskUsage.partial.message")}
        >
          {!usesSudo && (
            <Button {...NOTICE_BUTTON_PROPS} label={t("diskUsage.useSudo")} onPress={onUseSudo} />
          )}
        </Notice>
      )}
    </View>
  );

  return (
    <VirtualListCard
      items={entries}
      header={header}
      renderRow={(entry) => (
        <DiskUsageRow entry={entry} totalBytes={totalBytes} onPress={() => selectEntry(entry)} />
      )}
    />
  );
}
