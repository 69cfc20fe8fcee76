import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClassNames } from "./merge-class-names";

interface KeyboardSafeViewProps {
  /** A background colour also fills the bottom inset. */
  className?: string;
  children: ReactNode;
}

/** Fills the rest of a tab, pane or pushed screen. Its content ends at the keyboard or the bottom inset. */
export function KeyboardSafeView({ className, children }: KeyboardSafeViewProps) {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      <View className={mergeClassNames("flex-1", className)} style={{ paddingBottom: bottom }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
