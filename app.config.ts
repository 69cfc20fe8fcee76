import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { TRANSLATIONS } from "./lib/i18n/translations";
import { COLORS } from "./lib/theme";
import { version } from "./package.json";

const APPLICATION_ID = "app.hostglass";

const permissionTextsByLanguage = Object.fromEntries(
  Object.entries(TRANSLATIONS).map(([language, { iosPermissions }]) => [
    language,
    { ios: iosPermissions },
  ])
);

const config: ExpoConfig = {
  name: "Hostglass",
  slug: "hostglass",
  scheme: "hostglass",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "dark",
  backgroundColor: COLORS.background,
  icon: "./assets/images/icon.png",
  locales: permissionTextsByLanguage,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: TRANSLATIONS.en.iosPermissions,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: COLORS.background,
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: Object.keys(TRANSLATIONS) }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 200,
        backgroundColor: COLORS.background,
      },
    ],
    "expo-secure-store",
    "expo-local-authentication",
    "react-native-quick-crypto",
  ],
};

export default config;
