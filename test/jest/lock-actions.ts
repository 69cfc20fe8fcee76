import { act, fireEvent, screen } from "@testing-library/react-native";
import { flushUpdates } from "./render-app";

export async function enterPin(pin: string) {
  for (const digit of pin) fireEvent.press(screen.getByText(digit));
  await flushUpdates();
}

export async function setForeground(adapters, isForeground: boolean) {
  act(() => adapters.appStateMonitor.emitChange(isForeground));
  await flushUpdates();
}
