import type { ReactNode } from "react";
import { View } from "react-native";
import { useContentPadding } from "~/hooks/useContentPadding";
import { FORM_MAX_WIDTH } from "~/lib/theme";

/** A screen's main buttons, fixed below its scrolling content. */
export function BottomActions({ children }: { children: ReactNode }) {
  return (
    <View className="pt-3" style={useContentPadding()}>
      <View className="w-full gap-2 self-center" style={{ maxWidth: FORM_MAX_WIDTH }}>
        {children}
      </View>
    </View>
  );
}
