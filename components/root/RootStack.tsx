import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { COLORS } from "~/lib/theme";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, card: COLORS.background },
};

export function RootStack() {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
