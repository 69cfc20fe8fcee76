import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Type from "lucide-react-native/icons/type";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { IconButton } from "~/components/ui/IconButton";
import { ListRow } from "~/components/ui/ListRow";
import { Text } from "~/components/ui/Text";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOverlays } from "~/hooks/useOverlays";
import { useSettings } from "~/hooks/useSettings";
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from "~/lib/terminal/font-size";

const SAMPLE_TEXT = "$ uptime -p\nup 6 weeks";
const LINE_HEIGHT_RATIO = 1.4;

function FontSizeEditor({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { runAction } = useOverlays();
  const { settings, updateSettings } = useSettings();
  const { fontSize } = settings;
  const changeSize = (step: number) =>
    runAction(() => updateSettings({ fontSize: fontSize + step }));

  return (
    <>
      <SheetTitle title={t("settings.fontSize.title")} />
      <Card aria-hidden className="h-24 justify-center bg-background px-4">
        <Text
          variant="mono"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
        >
          {SAMPLE_TEXT}
        </Text>
      </Card>
      <View className="flex-row items-center justify-center gap-4">
        <IconButton
          icon={Minus}
          label={t("settings.fontSize.decrease")}
          isDisabled={fontSize <= MIN_FONT_SIZE}
          onPress={() => changeSize(-1)}
        />
        <Text variant="display" aria-live="polite" className="min-w-12 text-center">
          {fontSize}
        </Text>
        <IconButton
          icon={Plus}
          label={t("settings.fontSize.increase")}
          isDisabled={fontSize >= MAX_FONT_SIZE}
          onPress={() => changeSize(1)}
        />
      </View>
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
