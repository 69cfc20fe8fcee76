import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { Notice } from "~/components/ui/Notice";
import { useAppStatus } from "~/hooks/useAppStatus";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";

/** The banners for a missing network and for stored data that cannot be read. */
export function DashboardNotices() {
  const { t } = useTranslation();
  const { documentStorage } = useServices();
  const { confirmAction, runAction } = useOverlays();
  const { hasNetwork, storageErrors } = useAppStatus();
  const [storageError] = storageErrors;

  async function archiveUnreadableData(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("dashboard.archive.title"),
      message: t("dashboard.archive.message"),
      confirmLabel: t("dashboard.archive.action"),
      isDestructive: true,
    });
    if (isConfirmed) documentStorage.archiveUnreadableDocuments();
  }

  if (hasNetwork && !storageError) return null;
  return (
    <View className="gap-3 px-4 pb-3">
      {!hasNetwork && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title={t("dashboard.noNetwork.title")}
          message={t("dashboard.noNetwork.message")}
        />
      )}
      {storageError && (
        <ErrorNotice error={storageError}>
          <Button
            variant="outline"
            size="small"
            className="mt-3 self-start"
            label={t("dashboard.archive.action")}
            onPress={() => runAction(archiveUnreadableData)}
          />
        </ErrorNotice>
      )}
    </View>
  );
}
