import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Handles Android's back button while `isEnabled`. The handler that was enabled last runs. */
export function useBackButton(onBack: () => void, isEnabled: boolean): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;

    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
