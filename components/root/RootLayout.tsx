import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { FirstRunScreen } from "~/components/first-run/FirstRunScreen";
import { BcryptHost } from "~/components/keys/BcryptHost";
import { LockHost } from "~/components/lock/LockHost";
import { StartupFailureScreen } from "~/components/lock/StartupFailureScreen";
import { PromptHost } from "~/components/prompts/PromptHost";
import { SnippetRunWatcher } from "~/components/snippet-run/SnippetRunWatcher";
import { TransferWatcher } from "~/components/transfers/TransferWatcher";
import { OverlayHost } from "~/components/ui/overlays/OverlayHost";
import { useServices } from "~/hooks/useServices";
import { COLORS } from "~/lib/theme";
import { RootStack } from "./RootStack";
import { FONT_ASSETS } from "./font-assets";

function AppContent() {
  const { settingsStore } = useServices();
  const isSetupComplete = useStore(settingsStore, ({ settings }) => settings.isSetupComplete);

  return (
    <>
      <BcryptHost />
      <LockHost>
        <OverlayHost>
          {isSetupComplete ? <RootStack /> : <FirstRunScreen />}
          <PromptHost />
          <TransferWatcher />
          <SnippetRunWatcher />
        </OverlayHost>
      </LockHost>
    </>
  );
}

/** The splash screen stays until the lock's state is known, so no content shows before the lock. */
export function RootLayout() {
  const { instanceId, startupStore } = useServices();
  const { status, error, startApp } = useStore(startupStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = (areFontsLoaded || fontError !== null) && (status === "ready" || error !== null);

  useEffect(() => void startApp(), [startApp]);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <KeyboardProvider>
        <StatusBar style="light" />
        {isReady && !error && <AppContent key={instanceId} />}
        {isReady && error && (
          <OverlayHost>
            <StartupFailureScreen />
          </OverlayHost>
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
