import ServerIcon from "lucide-react-native/icons/server";
import { useTranslation } from "react-i18next";
import { DashboardNotices } from "./DashboardNotices";
import { AddServerButton } from "~/components/servers/AddServerButton";
import { EmptyState } from "~/components/ui/EmptyState";
import { TitleBar } from "~/components/ui/TitleBar";

export function EmptyDashboard() {
  const { t } = useTranslation();

  return (
    <>
      <TitleBar title={t("tabs.dashboard")}>
        <AddServerButton isIconOnly />
      </TitleBar>
      <DashboardNotices />
      <EmptyState
        icon={ServerIcon}
        title={t("dashboard.empty.title")}
        message={t("dashboard.empty.message")}
      >
        <AddServerButton />
      </EmptyState>
    </>
  );
}
