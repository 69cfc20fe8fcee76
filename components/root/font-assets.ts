import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { FONT_FAMILIES } from "~/lib/theme";

export const FONT_ASSETS = {
  [FONT_FAMILIES.sans]: Inter_400Regular,
  [FONT_FAMILIES["sans-medium"]]: Inter_500Medium,
  [FONT_FAMILIES["sans-semibold"]]: Inter_600SemiBold,
  [FONT_FAMILIES["sans-bold"]]: Inter_700Bold,
  [FONT_FAMILIES.mono]: require("~/assets/fonts/JetBrainsMono-Regular.ttf"),
  [FONT_FAMILIES["mono-semibold"]]: require("~/assets/fonts/JetBrainsMono-SemiBold.ttf"),
};
