import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import { useOverlays } from "~/hooks/useOverlays";
import { useSettings } from "~/hooks/useSettings";
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from "~/lib/terminal/font-size";

/** The content of a sheet that changes the terminal's font size. */
export function FontSizeStepper() {
  const { t } = useTranslation();
  const { runAction } = useOverlays();
  const { settings, updateSettings } = useSettings();
  const { fontSize } = settings;
  const changeFontSize = (step: number) =>
    runAction(() => updateSettings({ fontSize: fontSize + step }));

  return (
    <View className="flex-row items-center gap-2 pb-2">
      <Text variant="heading" role="heading" className="flex-1">
        {t("terminal.fontSize.title")}
      </Text>
      <IconButton
        icon={Minus}
        label={t("terminal.fontSize.decrease")}
        isDisabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => changeFontSize(-1)}
      />
      <Text variant="monoStrong" aria-live="polite" className="min-w-8 text-center">
        {fontSize}
      </Text>
      <IconButton
        icon={Plus}
        label={t("terminal.fontSize.increase")}
        isDisabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => changeFontSize(1)}
      />
    </View>
  );
}
