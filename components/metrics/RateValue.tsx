import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useFormatters } from "~/hooks/useFormatters";
import { MISSING_VALUE } from "~/lib/i18n/create-formatters";

const ICONS = { rx: ArrowDown, tx: ArrowUp };

interface RateValueProps {
  direction: keyof typeof ICONS;
  bytesPerSecond: number | null;
  isStale?: boolean;
  isEmphasized?: boolean;
  className?: string;
}

export function RateValue({
  direction,
  bytesPerSecond,
  isStale = false,
  isEmphasized = false,
  className,
}: RateValueProps) {
  const { t } = useTranslation();
  const { formatRate } = useFormatters();
  const rate = bytesPerSecond === null ? MISSING_VALUE : formatRate(bytesPerSecond);

  return (
    <View className={mergeClassNames("flex-row items-center gap-1", className)}>
      <Icon icon={ICONS[direction]} color={isStale ? "muted-foreground" : direction} size={13} />
      <Text
        variant="monoCaption"
        accessibilityHint={t(`metrics.${direction}`)}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={mergeClassNames("shrink", isEmphasized && "font-mono-semibold text-foreground")}
      >
        {rate}
      </Text>
    </View>
  );
}
