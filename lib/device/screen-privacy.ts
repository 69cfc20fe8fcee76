import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR_INTENSITY = 1;

/** iOS blurs the app while it is inactive. Android's FLAG_SECURE also blocks screenshots. */
export function setScreenPrivacy(isEnabled: boolean): Promise<void> {
  if (Platform.OS !== "ios") {
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
  return isEnabled
    ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}
