import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { RootStack } from "./RootStack";
import { FONT_ASSETS } from "./font-assets";
import { PromptHost } from "~/components/prompts/PromptHost";
import { OverlayHost } from "~/components/ui/overlays/OverlayHost";
import { useServices } from "~/hooks/useServices";
import { COLORS } from "~/lib/theme";

export function RootLayout() {
  const { instanceId } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <KeyboardProvider>
        <StatusBar style="light" />
        <OverlayHost key={instanceId}>
          <RootStack />
          <PromptHost />
        </OverlayHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
