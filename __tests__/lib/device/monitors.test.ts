import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";
import { appStateMonitor } from "~/lib/device/app-state-monitor";
import { networkMonitor } from "~/lib/device/network-monitor";

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

describe("networkMonitor", () => {
  it.each([
    [{ type: "WIFI", isConnected: true, isInternetReachable: false }, true],
    [{ type: "UNKNOWN", isConnected: false, isInternetReachable: false }, true],
    [{ type: "NONE", isConnected: false, isInternetReachable: false }, false],
  ])("reports the initial state %j as %s", async (state, expected) => {
    getNetworkStateAsync.mockResolvedValue(state);

    await expect(new Promise((resolve) => networkMonitor.subscribe(resolve))).resolves.toBe(
      expected
    );
  });

  it("reports a change", () => {
    getNetworkStateAsync.mockReturnValue(new Promise(() => {}));
    const listener = jest.fn();
    networkMonitor.subscribe(listener);

    addNetworkStateListener.mock.lastCall[0]({ type: "NONE", isConnected: false });

    expect(listener.mock.calls).toEqual([[false]]);
  });
});

it("appStateMonitor ignores the state inactive", () => {
  const listener = jest.fn();
  appStateMonitor.subscribe(listener);

  ["inactive", "background", "active"].forEach((state) =>
    AppState.addEventListener.mock.lastCall[1](state)
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
