import { Tabs } from "expo-router/js-tabs";
import { useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWideLayout } from "~/hooks/useIsWideLayout";
import { TabBar } from "./TabBar";

export function TabsLayout() {
  const isWideLayout = useIsWideLayout();
  const windowInsets = useSafeAreaInsets();
  // The tab bar covers one edge's inset, so a tab's screen must not add it again.
  const screenInsets = useMemo(
    () => (isWideLayout ? { ...windowInsets, left: 0 } : { ...windowInsets, bottom: 0 }),
    [isWideLayout, windowInsets]
  );

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? "left" : "bottom" }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
    />
  );
}
