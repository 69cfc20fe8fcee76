import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsWideLayout } from "~/hooks/useIsWideLayout";

/** Shows `list` alone on a narrow window, and beside `detail` on a wide one. `list` stays mounted. */
export function SplitPanes({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const isWideLayout = useIsWideLayout();

  return (
    <View className="flex-1 flex-row">
      <View className={isWideLayout ? "w-[45%] max-w-[390px] border-r border-border" : "flex-1"}>
        {list}
      </View>
      {isWideLayout && <View className="flex-1">{detail}</View>}
    </View>
  );
}
