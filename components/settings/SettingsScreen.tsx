import { useRouter } from "expo-router";
import Info from "lucide-react-native/icons/info";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { PollIntervalRow } from "~/components/servers/PollIntervalRow";
import { ContentColumn } from "~/components/ui/ContentColumn";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { Screen } from "~/components/ui/Screen";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { Section } from "~/components/ui/Section";
import { TitleBar } from "~/components/ui/TitleBar";
import { useSettings } from "~/hooks/useSettings";
import { DataSection } from "./DataSection";
import { FontSizeRow } from "./FontSizeRow";
import { LanguageRow } from "./LanguageRow";
import { SecuritySection } from "./SecuritySection";

export function SettingsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { settings, updateSettings } = useSettings();

  return (
    <Screen>
      <ContentColumn>
        <TitleBar title={t("tabs.settings")} />
      </ContentColumn>
      <ScrollContent>
        <SecuritySection />
        <Section title={t("settings.general")}>
          <ListCard>
            <LanguageRow />
            <PollIntervalRow
              icon={RefreshCw}
              pollSec={settings.defaultPollSec}
              onChange={(defaultPollSec) => updateSettings({ defaultPollSec })}
            />
            <FontSizeRow />
          </ListCard>
        </Section>
        <DataSection />
        <ListCard className="mt-2">
          <ListRow icon={Info} title={t("about.title")} onPress={() => router.navigate("/about")} />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
