import { useRouter } from "expo-router";
import ServerIcon from "lucide-react-native/icons/server";
import { useTranslation } from "react-i18next";
import { AddServerButton } from "~/components/servers/AddServerButton";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { TitleBar } from "~/components/ui/TitleBar";
import { DashboardNotices } from "./DashboardNotices";

export function EmptyDashboard() {
  const { t } = useTranslation();
  const router = useRouter();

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
        <Button
          variant="link"
          label={t("serverImport.start.title")}
          onPress={() => router.navigate("/servers/import")}
        />
      </EmptyState>
    </>
  );
}
