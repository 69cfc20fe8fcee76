import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useContentPadding } from "~/hooks/useContentPadding";
import { FORM_MAX_WIDTH } from "~/lib/theme";

/** Distance between the caret and the keyboard, which leaves room for the field's error. */
const KEYBOARD_OFFSET = 64;

interface ScrollContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A scrolling column of cards, at most `FORM_MAX_WIDTH` wide, that keeps the focused field visible. */
export function ScrollContent({ ref, children }: ScrollContentProps) {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    >
      <View className="w-full gap-3 self-center" style={{ maxWidth: FORM_MAX_WIDTH }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
