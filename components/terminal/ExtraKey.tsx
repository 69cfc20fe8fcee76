import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import type { ModifierState } from "~/lib/terminal/modifier-state";

const REPEAT_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 50;

const ICON_KEYS = [
  { name: "Up", icon: ArrowUp, repeats: true },
  { name: "Down", icon: ArrowDown, repeats: true },
  { name: "Left", icon: ArrowLeft, repeats: true },
  { name: "Right", icon: ArrowRight, repeats: true },
  { name: "Paste", icon: ClipboardPaste, repeats: false },
] as const;

export interface ExtraKeyProps {
  name: string;
  /** Set for a key that toggles. */
  mode?: ModifierState["mode"];
  isDisabled: boolean;
  onPress(): void;
}

export function ExtraKey({ name, mode, isDisabled, onPress }: ExtraKeyProps) {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  function startRepeat(): void {
    onPress();
    setIsHeld(true);
  }

  const iconKey = ICON_KEYS.find((key) => key.name === name);
  const label = iconKey ? t(`terminal.keys.${iconKey.name}`) : name;
  const isOn = mode && mode !== "off";
  const color = isOn ? "card" : "foreground";

  return (
    <Touchable
      role={mode ? "switch" : "button"}
      aria-checked={isOn}
      aria-label={mode === "locked" ? t("terminal.keys.locked", { name }) : label}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={iconKey?.repeats ? startRepeat : undefined}
      onPressOut={() => setIsHeld(false)}
      className={mergeClassNames("h-11 flex-1 p-[2.5px]", isDisabled && "opacity-40")}
    >
      <View
        className={mergeClassNames(
          "flex-1 items-center justify-center rounded-lg",
          isOn ? "bg-primary" : "bg-muted"
        )}
      >
        {iconKey ? (
          <Icon icon={iconKey.icon} color={color} size={17} />
        ) : (
          <Text
            variant="mono"
            color={color}
            maxFontSizeMultiplier={1.15}
            className="font-mono-semibold"
          >
            {name}
          </Text>
        )}
        {mode === "locked" && (
          <View className="absolute bottom-1.5 h-0.5 w-6 rounded-full bg-card" />
        )}
      </View>
    </Touchable>
  );
}
