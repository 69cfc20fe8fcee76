import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/ui/Notice";

export function NoNetworkNotice({ message }: { message?: string }) {
  const { t } = useTranslation();

  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t("dashboard.noNetwork.title")}
      message={message}
    />
  );
}
