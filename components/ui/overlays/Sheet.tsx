import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { AnimatedView, SPRING_CONFIG } from "~/components/ui/AnimatedView";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useBackButton } from "~/hooks/useBackButton";
import { useIsInert } from "~/hooks/useIsInert";
import { useIsWideLayout } from "~/hooks/useIsWideLayout";

export const SHEET_EXIT_DURATION_MS = 180;

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const DIALOG_ENTRY_DISTANCE = 32;
const EDGE_MARGIN = 16;

interface SheetProps {
  /** Only the topmost sheet receives touches, the back button and the screen reader's focus. */
  isTopmost: boolean;
  isClosing: boolean;
  onDismiss(): void;
  children: ReactNode;
}

/** A bottom sheet on a narrow window, and a centred dialog on a wide one. */
export function Sheet({ isTopmost, isClosing, onDismiss, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isInert = useIsInert();
  const isDialog = useIsWideLayout();
  const windowHeight = useWindowDimensions().height;
  const entryDistance = isDialog ? DIALOG_ENTRY_DISTANCE : windowHeight;
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useBackButton(onDismiss, isTopmost);
  useEffect(() => {
    progress.set(
      isClosing ? withTiming(0, { duration: SHEET_EXIT_DURATION_MS }) : withSpring(1, SPRING_CONFIG)
    );
  }, [isClosing, progress]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      else dragOffset.set(withSpring(0, SPRING_CONFIG));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isDialog ? progress.get() : 1,
    transform: [{ translateY: (1 - progress.get()) * entryDistance + dragOffset.get() }],
  }));

  return (
    <View
      aria-hidden={!isTopmost}
      pointerEvents={isTopmost ? "auto" : "none"}
      className="absolute inset-0"
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingTop: insets.top + EDGE_MARGIN }}
      >
        <AnimatedView className="absolute inset-0 bg-scrim/70" style={backdropStyle}>
          <Pressable
            role="button"
            aria-label={t("common.close")}
            className="flex-1"
            disabled={isInert}
            onPress={onDismiss}
          />
        </AnimatedView>
        <AnimatedView
          role="dialog"
          aria-label={t("common.dialog")}
          onAccessibilityEscape={onDismiss}
          className={mergeClassNames(
            "w-full shrink self-center overflow-hidden border border-border bg-card",
            isDialog
              ? "my-auto max-w-[480px] rounded-3xl"
              : "mt-auto max-w-[560px] rounded-t-3xl border-b-0"
          )}
          style={panelStyle}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="items-center pb-4 pt-2.5">
              <View className="h-1 w-10 rounded-full bg-input" />
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            className="grow-0"
          >
            <View
              className="gap-4 px-5"
              style={{ paddingBottom: EDGE_MARGIN + (isDialog ? 0 : insets.bottom) }}
            >
              {children}
            </View>
          </ScrollView>
        </AnimatedView>
      </KeyboardAvoidingView>
    </View>
  );
}
