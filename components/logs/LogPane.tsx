import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "~/components/ui/Button";
import { MAX_FONT_SCALE } from "~/components/ui/Text";
import type { LogNavigation } from "~/hooks/useLogNavigation";
import type { LogLine } from "~/lib/logs/log-buffer";
import { LogList } from "./LogList";

/** JetBrains Mono at 12 points. */
const COLUMN_WIDTH = 7.2;
/** A wider text view can exceed the GPU's texture size, so a longer line always wraps. */
const MAX_COLUMN_COUNT = 300;
const PADDING_COLUMN_COUNT = 6;
const TIMESTAMP_COLUMN_COUNT = 20;

function countColumns(lines: LogLine[]): number {
  const longestLength = lines.reduce(
    (length, { text, timestamp }) =>
      Math.max(length, text.length + (timestamp ? TIMESTAMP_COLUMN_COUNT : 0)),
    0
  );
  return Math.min(longestLength, MAX_COLUMN_COUNT) + PADDING_COLUMN_COUNT;
}

interface LogPaneProps {
  navigation: LogNavigation;
  isWrapped: boolean;
}

/** The list, which scrolls sideways unless it wraps, and "Jump to latest" above it. */
export function LogPane({ navigation, isWrapped }: LogPaneProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const columnWidth = COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const width = isWrapped ? "100%" : columnWidth * countColumns(navigation.lines);

  return (
    <View className="flex-1" style={{ marginBottom: keyboardHeight }}>
      <ScrollView
        horizontal
        bounces={false}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ width, minWidth: "100%" }}
      >
        <View className="flex-1">
          <LogList navigation={navigation} />
        </View>
      </ScrollView>
      {navigation.isPaused && (
        <View className="absolute mb-4 self-center" style={{ bottom }}>
          <Button
            size="small"
            icon={ArrowDownToLine}
            label={t("logs.jumpToLatest")}
            className="rounded-full px-4"
            onPress={navigation.resumeScrolling}
          />
        </View>
      )}
    </View>
  );
}
