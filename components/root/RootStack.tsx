import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { COLORS } from "~/lib/theme";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, card: COLORS.background },
};

/** From iOS 26, any drag to the right goes back by default, also one on a chart or a selection. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootStack() {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </ThemeProvider>
  );
}
