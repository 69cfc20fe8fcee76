import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Headline } from "~/components/ui/Headline";
import { Text } from "~/components/ui/Text";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useContentPadding } from "~/hooks/useContentPadding";
import { PinDots } from "./PinDots";
import { type IconKey, PinKeypad } from "./PinKeypad";

/** The safe area's height, in points, that each layout needs below a navigation bar. */
const MIN_HEIGHTS = { withIcon: 745, withLargeKeys: 635, singleColumn: 550 };

export interface PinPadProps {
  title: string;
  hint?: string;
  error?: string;
  digits: string;
  dotCount: number;
  /** Each increase signals that the entry was wrong. */
  rejectionCount: number;
  isDisabled?: boolean;
  cornerKey?: IconKey | null;
  footer?: ReactNode;
  onChange(digits: string): void;
}

/** Fills a screen with a title, the PIN's dots and a keypad. */
export function PinPad({ title, hint, error, digits, rejectionCount, ...props }: PinPadProps) {
  const { width, height } = useWindowDimensions();
  const padding = useContentPadding();
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = height - top - bottom;
  const isSideBySide = safeHeight < MIN_HEIGHTS.singleColumn && width > height;
  const footer = <View className="min-h-12 min-w-[228px] justify-center">{props.footer}</View>;

  const announceError = useEffectEvent(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  });
  useEffect(() => announceError(), [rejectionCount]);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
      <View
        style={padding}
        className={mergeClassNames(
          "grow items-center justify-center gap-4 pt-2",
          isSideBySide && "flex-row gap-10"
        )}
      >
        <View className="w-[320px] max-w-full shrink items-center gap-4">
          <Headline
            icon={safeHeight < MIN_HEIGHTS.withIcon ? undefined : LockKeyhole}
            title={title}
          />
          <PinDots
            dotCount={props.dotCount}
            digitCount={digits.length}
            rejectionCount={rejectionCount}
          />
          <Text
            variant="secondary"
            color={error ? "destructive" : undefined}
            className="min-h-9 text-center"
            style={{ fontVariant: ["tabular-nums"] }}
          >
            {error ?? hint}
          </Text>
          {isSideBySide && footer}
        </View>
        <PinKeypad
          isCompact={safeHeight < MIN_HEIGHTS.withLargeKeys}
          isDisabled={props.isDisabled ?? false}
          cornerKey={props.cornerKey}
          onDigit={(digit) => props.onChange(digits + digit)}
          onDelete={() => props.onChange(digits.slice(0, -1))}
        />
        {!isSideBySide && footer}
      </View>
    </ScrollView>
  );
}
