import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from "react-native";
import { PinDots } from "./PinDots";
import { type IconKey, PinKeypad } from "./PinKeypad";
import { Headline } from "~/components/ui/Headline";
import { Text } from "~/components/ui/Text";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useContentPadding } from "~/hooks/useContentPadding";

/** Window heights, in points, below which the keys shrink, and move beside the title. */
const COMPACT_MAX_HEIGHT = 800;
const SIDE_BY_SIDE_MAX_HEIGHT = 500;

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
  const isCompact = height < COMPACT_MAX_HEIGHT;
  const isSideBySide = height < SIDE_BY_SIDE_MAX_HEIGHT && width > SIDE_BY_SIDE_MAX_HEIGHT;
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
          <Headline icon={isCompact ? undefined : LockKeyhole} title={title} />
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
          isCompact={isCompact}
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
