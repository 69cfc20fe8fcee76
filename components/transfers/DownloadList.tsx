import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/IconButton";
import { Section } from "~/components/ui/Section";
import { Text } from "~/components/ui/Text";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import type { Download } from "~/lib/local-files/local-files";
import { subscribeToTransferEnd } from "~/stores/files/transfer-queue";
import { PagedListCard } from "./PagedListCard";

/** The finished downloads in app storage, from this and earlier launches. */
export function DownloadList() {
  const { t } = useTranslation();
  const { confirmAction, runAction } = useOverlays();
  const { adapters, dateFormatter, formatters, transferActions, transferQueue } = useServices();
  const [downloads, setDownloads] = useState<Download[]>();

  const loadDownloads = useCallback(
    () => runAction(() => transferActions.listDownloads().then(setDownloads)),
    [runAction, transferActions]
  );

  useEffect(() => {
    void loadDownloads();
    return subscribeToTransferEnd(transferQueue, loadDownloads);
  }, [loadDownloads, transferQueue]);

  async function confirmAndDelete({ name, uri }: Download): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: Trash,
      title: t("files.delete.title", { name }),
      message: t("transfers.downloads.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await transferActions.deleteDownload(uri).finally(loadDownloads);
  }

  function renderRow(download: Download) {
    const { name, size, uri, finishedAt } = download;
    return (
      <View key={uri} className="flex-row items-center py-2.5 pl-4 pr-1">
        <View className="flex-1">
          <Text variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption">{`${formatters.formatBytes(size)} · ${dateFormatter.formatShortDate(finishedAt)}`}</Text>
        </View>
        <IconButton
          variant="plain"
          color="primary"
          icon={Share}
          label={t("transfers.share", { name })}
          onPress={() => runAction(() => adapters.localFiles.shareDownload(uri))}
        />
        <IconButton
          variant="plain"
          icon={Trash}
          label={t("transfers.downloads.delete", { name })}
          onPress={() => runAction(() => confirmAndDelete(download))}
        />
      </View>
    );
  }

  return (
    <Section title={t("transfers.downloads.title")}>
      <PagedListCard items={downloads ?? []} renderRow={renderRow} />
      {downloads?.length === 0 && (
        <Text variant="secondary" className="px-1 pb-4">
          {t("transfers.downloads.empty")}
        </Text>
      )}
    </Section>
  );
}
