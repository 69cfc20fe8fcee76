import type { LucideIcon } from "lucide-react-native";
import Delete from "lucide-react-native/icons/delete";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import type { ColorName } from "~/lib/theme";

const DIGIT_ROWS = ["123", "456", "789"];

export interface IconKey {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

interface PinKeypadProps {
  isCompact: boolean;
  isDisabled: boolean;
  /** The key to the left of 0. It works while the digits are disabled. */
  cornerKey?: IconKey | null;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function PinKeypad({ isCompact, isDisabled, cornerKey, onDigit, onDelete }: PinKeypadProps) {
  const { t } = useTranslation();
  const keyClassName = mergeClassNames(
    "items-center justify-center rounded-full",
    isCompact ? "h-[60px] w-[60px]" : "h-[76px] w-[76px]"
  );
  const deleteKey = { icon: Delete, label: t("lock.deleteDigit"), onPress: onDelete };

  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      className={mergeClassNames(
        keyClassName,
        "border border-border bg-card active:bg-input",
        isDisabled && "opacity-40"
      )}
    >
      <Text allowFontScaling={false} className="font-sans-medium text-[28px] leading-[34px]">
        {digit}
      </Text>
    </Touchable>
  );

  const renderIconKey = ({ icon, label, onPress }: IconKey, color: ColorName) => (
    <Touchable aria-label={label} onPress={() => onPress()} className={keyClassName}>
      <Icon icon={icon} color={color} size={26} />
    </Touchable>
  );

  return (
    <View className={isCompact ? "gap-3" : "gap-4"}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-6">
          {Array.from(digits, renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-6">
        {cornerKey ? renderIconKey(cornerKey, "primary") : <View className={keyClassName} />}
        {renderDigitKey("0")}
        {renderIconKey(deleteKey, "muted-foreground")}
      </View>
    </View>
  );
}
