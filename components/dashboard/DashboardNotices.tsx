import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoNetworkNotice } from "~/components/polling/NoNetworkNotice";
import { Button } from "~/components/ui/Button";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { NOTICE_BUTTON_PROPS } from "~/components/ui/Notice";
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
      {!hasNetwork && <NoNetworkNotice message={t("dashboard.noNetwork.message")} />}
      {storageError && (
        <ErrorNotice error={storageError}>
          <Button
            {...NOTICE_BUTTON_PROPS}
            label={t("dashboard.archive.action")}
            onPress={() => runAction(archiveUnreadableData)}
          />
        </ErrorNotice>
      )}
    </View>
  );
}
