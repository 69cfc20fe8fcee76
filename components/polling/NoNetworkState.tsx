import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/ui/EmptyState";

export function NoNetworkState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      color="warning"
      title={t("dashboard.noNetwork.title")}
      message={t("errors.networkUnreachable.message")}
    />
  );
}
