import { useRouter } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/Section";
import { useDataErasure } from "~/hooks/useDataErasure";
import { useOverlays } from "~/hooks/useOverlays";
import { useServers } from "~/hooks/useServers";
import { useServices } from "~/hooks/useServices";
import { EXPORT_FILE_NAME, serializeServerList } from "~/lib/server-import/server-list-file";

export function DataSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { localFiles } = useServices().adapters;
  const { confirmAction, runAction } = useOverlays();
  const servers = useServers();
  const confirmAndEraseData = useDataErasure();

  async function exportServers(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: Share,
      title: t("settings.export.action"),
      message: t("settings.export.message"),
      confirmLabel: t("settings.export.confirm", { count: servers.length }),
    });
    if (isConfirmed) await localFiles.shareTextFile(EXPORT_FILE_NAME, serializeServerList(servers));
  }

  return (
    <Section title={t("settings.data")}>
      <ListCard>
        <ListRow
          icon={Share}
          title={t("settings.export.action")}
          subtitle={servers.length === 0 ? t("settings.export.empty") : undefined}
          disabled={servers.length === 0}
          onPress={() => runAction(exportServers)}
        />
        <ListRow
          icon={Download}
          title={t("serverImport.title")}
          onPress={() => router.navigate("/servers/import")}
        />
        <ListRow
          isDestructive
          hasChevron={false}
          icon={Trash}
          title={t("settings.erase.action")}
          onPress={confirmAndEraseData}
        />
      </ListCard>
    </Section>
  );
}
