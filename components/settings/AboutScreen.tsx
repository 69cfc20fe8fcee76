import { useRouter } from "expo-router";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIdentity } from "~/components/root/AppIdentity";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { Notice } from "~/components/ui/Notice";
import { Screen } from "~/components/ui/Screen";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { version } from "~/package.json";

export function AboutScreen() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen>
      <NavigationBar title={t("about.title")} />
      <ScrollContent>
        <View className="py-6">
          <AppIdentity caption={t("about.version", { version })} />
        </View>
        <Notice
          tone="success"
          icon={ShieldCheck}
          title={t("about.privacy.title")}
          message={t("about.privacy.message")}
        />
        <ListCard>
          <ListRow
            icon={Scale}
            title={t("about.licenses")}
            onPress={() => router.navigate("/licenses")}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
