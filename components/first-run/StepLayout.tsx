import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { BottomActions } from "~/components/ui/BottomActions";

/** Centred content that scrolls above a fixed action. */
export function StepLayout({ action, children }: { action: ReactNode; children: ReactNode }) {
  return (
    <View className="my-auto max-h-[860px] w-full max-w-[460px] flex-1 self-center">
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center gap-7 p-4"
      >
        {children}
      </ScrollView>
      <BottomActions>{action}</BottomActions>
    </View>
  );
}
