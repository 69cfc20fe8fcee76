import Type from "lucide-react-native/icons/type";
import { useTranslation } from "react-i18next";
import { FontSizeStepper } from "~/components/terminal/FontSizeStepper";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { ListRow } from "~/components/ui/ListRow";
import { Text } from "~/components/ui/Text";
import { useOverlays } from "~/hooks/useOverlays";
import { useSettings } from "~/hooks/useSettings";

const SAMPLE_TEXT = "$ uptime -p\nup 6 weeks";
const LINE_HEIGHT_RATIO = 1.4;

function FontSizeEditor({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { fontSize } = useSettings().settings;

  return (
    <>
      <FontSizeStepper />
      <Card aria-hidden className="h-24 justify-center bg-background px-4">
        <Text
          variant="mono"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
        >
          {SAMPLE_TEXT}
        </Text>
      </Card>
      <Button label={t("common.done")} onPress={onClose} />
    </>
  );
}

export function FontSizeRow() {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();

  return (
    <ListRow
      icon={Type}
      title={t("settings.fontSize.title")}
      value={String(useSettings().settings.fontSize)}
      onPress={() => showSheet((closeSheet) => <FontSizeEditor onClose={closeSheet} />)}
    />
  );
}
