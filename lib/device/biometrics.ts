import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { Platform } from "react-native";
import type { Biometrics } from "~/lib/adapters";

/** Android 9 and 10 cannot combine strong biometrics with the device's passcode in one prompt. */
const API_LEVELS_WITHOUT_STRONG_FALLBACK = [28, 29];

function selectSecurityLevel(allowsDevicePasscode: boolean): "weak" | "strong" {
  const lacksStrongFallback =
    Platform.OS === "android" && API_LEVELS_WITHOUT_STRONG_FALLBACK.includes(Platform.Version);
  return allowsDevicePasscode && lacksStrongFallback ? "weak" : "strong";
}

export const biometrics: Biometrics = {
  async getEnrolledKind() {
    // Weak biometrics, such as face unlock by the camera alone, do not count.
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    if (Platform.OS !== "ios") return "generic";

    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? "faceId" : "touchId";
  },

  hasDevicePasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate({ promptMessage, cancelLabel, allowsDevicePasscode }) {
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel,
      biometricsSecurityLevel: selectSecurityLevel(allowsDevicePasscode),
      disableDeviceFallback: !allowsDevicePasscode,
      // An empty label hides the iOS button that offers the device's passcode.
      fallbackLabel: allowsDevicePasscode ? undefined : "",
    });
    return success;
  },
};
