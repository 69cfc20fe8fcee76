import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { Platform } from "react-native";
import { biometrics } from "~/lib/device/biometrics";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

it.each([
  ["SECRET", null],
  ["BIOMETRIC_WEAK", null],
  ["BIOMETRIC_STRONG", Platform.select({ ios: "faceId", android: "generic" })],
])("reports the enrolled level %s as %s", async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType.FACIAL_RECOGNITION]);

  expect(await biometrics.getEnrolledKind()).toBe(expected);
});

it("offers no device passcode unless it is allowed", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticate({
    promptMessage: "a",
    cancelLabel: "b",
    allowsDevicePasscode: false,
  });

  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: "strong" })
  );
});
