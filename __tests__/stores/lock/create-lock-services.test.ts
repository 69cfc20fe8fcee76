import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { createTestServices } from "~/test/test-services";

const PIN = "2468";

async function launchApp(adapters = createTestAdapters()) {
  const services = createTestServices(adapters);
  services.settingsStore.getState().updateSettings({ isSetupComplete: true });
  await services.startupStore.getState().startApp();

  return {
    ...services,
    isLocked: () => services.appStatusStore.getState().isLocked,
    getLockoutSec: () => services.lockStore.getState().settings.lockoutRemainingSec,
  };
}

async function launchWithPin() {
  const app = await launchApp();
  await app.appLock.setPin(PIN);
  return app;
}

function relaunchApp(app) {
  app.dispose();
  return launchApp(app.adapters);
}

async function enterWrongPins(app, count) {
  for (let index = 0; index < count; index += 1) await app.appLock.unlockWithPin("0000");
}

function runInBackground(app, action) {
  app.adapters.appStateMonitor.emitChange(false);
  action();
  app.adapters.appStateMonitor.emitChange(true);
}

beforeEach(() => void jest.useFakeTimers());

describe("timeout", () => {
  it("never locks without a PIN or biometrics", async () => {
    const app = await launchApp();

    runInBackground(app, () => jest.advanceTimersByTime(3_600_000));

    expect(app.isLocked()).toBe(false);
  });

  it.each([
    [0, 0, true],
    [1, 59, false],
    [1, 60, true],
    [15, 899, false],
    [15, 900, true],
  ])("of %i min, after %i s in the background, locks: %s", async (timeoutMin, sec, expected) => {
    const app = await launchWithPin();
    await app.appLock.setLockTimeout(timeoutMin);

    runInBackground(app, () => jest.advanceTimersByTime(sec * 1000));

    expect(app.isLocked()).toBe(expected);
  });

  it("locks when the clock is set back", async () => {
    const app = await launchWithPin();

    runInBackground(app, () => jest.setSystemTime(Date.now() - 3_600_000));

    expect(app.isLocked()).toBe(true);
  });
});

describe("lockout", () => {
  it("refuses the right PIN", async () => {
    const app = await launchWithPin();
    await enterWrongPins(app, 5);
    await jest.advanceTimersByTimeAsync(29_000);

    expect(await app.appLock.unlockWithPin(PIN)).toBe(false);
  });

  it("doubles after five more wrong PINs", async () => {
    const app = await launchWithPin();
    await enterWrongPins(app, 5);
    await jest.advanceTimersByTimeAsync(30_000);

    await enterWrongPins(app, 5);

    expect(app.getLockoutSec()).toBe(60);
  });

  it("counts wrong PINs across a restart", async () => {
    const app = await launchWithPin();
    await enterWrongPins(app, 4);
    const relaunchedApp = await relaunchApp(app);

    await enterWrongPins(relaunchedApp, 1);

    expect(relaunchedApp.getLockoutSec()).toBe(30);
  });

  it("continues after a restart with the clock set forward", async () => {
    const app = await launchWithPin();
    await enterWrongPins(app, 5);
    await jest.advanceTimersByTimeAsync(10_000);

    jest.setSystemTime(Date.now() + 86_400_000);

    expect((await relaunchApp(app)).getLockoutSec()).toBe(20);
  });

  it("applies to PINs that are submitted at the same time", async () => {
    const app = await launchWithPin();

    const results = await Promise.all([...Array(5).fill("0000"), PIN].map(app.appLock.verifyPin));

    expect(results).not.toContain(true);
  });

  it("starts counting again after the right PIN", async () => {
    const app = await launchWithPin();
    await enterWrongPins(app, 4);
    await app.appLock.unlockWithPin(PIN);

    await enterWrongPins(app, 4);

    expect(app.getLockoutSec()).toBe(0);
  });

  it.each([PIN, "0000"])("gives no result for %s while attempts cannot be stored", async (pin) => {
    const app = await launchWithPin();
    app.adapters.secureStore.setItem = () => Promise.reject(new Error("keystore failure"));

    await expect(app.appLock.unlockWithPin(pin)).rejects.toThrow("keystore failure");
  });
});

describe("biometrics", () => {
  it.each([
    [null, true],
    [PIN, false],
  ])("with the PIN %s, allow the device's passcode: %s", async (pin, allowsDevicePasscode) => {
    const app = await launchApp();
    await app.appLock.setPin(pin);

    await app.appLock.setBiometrics(true);

    expect(app.adapters.biometrics.prompts).toMatchObject([{ allowsDevicePasscode }]);
  });

  it("do not unlock while they are turned off", async () => {
    const app = await relaunchApp(await launchWithPin());

    await app.appLock.unlockWithBiometrics();

    expect(app.isLocked()).toBe(true);
  });

  it("stay on when the prompt for turning off the only lock is cancelled", async () => {
    const app = await launchApp();
    await app.appLock.setBiometrics(true);
    app.adapters.biometrics.answerPrompt = async () => false;

    await app.appLock.setBiometrics(false);

    expect((await relaunchApp(app)).isLocked()).toBe(true);
  });

  it("show no lock once the device has no passcode and the app no PIN", async () => {
    const app = await launchApp();
    await app.appLock.setBiometrics(true);

    app.adapters.biometrics.isPasscodeSet = false;

    expect((await relaunchApp(app)).isLocked()).toBe(false);
  });

  it.each([
    ["succeeds after 2 min", true, 120_000, false],
    ["is cancelled after 5 s", false, 5000, false],
    ["is abandoned for 2 min", false, 120_000, true],
  ])("with a prompt that backgrounds the app and %s", async (_name, answer, ms, expected) => {
    const app = await launchWithPin();
    await app.appLock.setLockTimeout(0);
    app.adapters.biometrics.answerPrompt = async () => {
      app.adapters.appStateMonitor.emitChange(false);
      jest.advanceTimersByTime(ms);
      return answer;
    };

    await app.appLock.setBiometrics(true);
    app.adapters.appStateMonitor.emitChange(true);

    expect(app.isLocked()).toBe(expected);
  });
});
