import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Headline, type HeadlineProps } from "./Headline";

interface EmptyStateProps extends HeadlineProps {
  /** The actions below the text. */
  children?: ReactNode;
}

/** Fills its parent. It scrolls when the window is too short. */
export function EmptyState({ children, ...headlineProps }: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      className="flex-1"
      contentContainerClassName="grow items-center justify-center px-6 pb-14 pt-6"
    >
      <View className="w-full max-w-[320px] gap-6">
        <Headline {...headlineProps} />
        {children && <View className="min-w-[220px] max-w-full gap-2 self-center">{children}</View>}
      </View>
    </ScrollView>
  );
}
