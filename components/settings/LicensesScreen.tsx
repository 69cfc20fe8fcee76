import { useTranslation } from "react-i18next";
import LICENSES from "~/assets/licenses.json";
import { ListRow } from "~/components/ui/ListRow";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { Screen } from "~/components/ui/Screen";
import { Text } from "~/components/ui/Text";
import { VirtualListCard } from "~/components/ui/VirtualListCard";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOverlays } from "~/hooks/useOverlays";

export function LicensesScreen() {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();

  function showLicense({ name, license, text }: (typeof LICENSES)[number]): void {
    showSheet(() => (
      <>
        <SheetTitle title={name} subtitle={license} />
        <Text variant="secondary" selectable>
          {text}
        </Text>
      </>
    ));
  }

  return (
    <Screen>
      <NavigationBar title={t("about.licenses")} />
      <VirtualListCard
        items={LICENSES}
        renderRow={(item) => (
          <ListRow title={item.name} subtitle={item.license} onPress={() => showLicense(item)} />
        )}
      />
    </Screen>
  );
}
