import { setItemAsync } from "expo-secure-store";
import { createKeyValueStore } from "~/lib/device/key-value-store";
import { secureStore } from "~/lib/device/secure-store";

// Under Jest, react-native-mmkv returns its own in-memory instance.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
}));

it("writes a secret for this device only", async () => {
  await secureStore.setItem("server.1", "secret");

  expect(setItemAsync).toHaveBeenCalledWith("server.1", "secret", {
    keychainAccessible: "thisDeviceOnly",
  });
});

it("reads a value back from MMKV", () => {
  const store = createKeyValueStore();

  store.setItem("key", "value");

  expect(store.getItem("key")).toBe("value");
});

it("returns null after all items are deleted from MMKV", () => {
  const store = createKeyValueStore();
  store.setItem("key", "value");

  store.deleteAllItems();

  expect(store.getItem("key")).toBeNull();
});
