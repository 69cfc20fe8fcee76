import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";
import { useIsInert } from "./useIsInert";

/** Handles Android's back button while `isEnabled`. The handler that was enabled last runs. */
export function useBackButton(onBack: () => void, isEnabled: boolean): void {
  const handleBack = useEffectEvent(onBack);
  const isInert = useIsInert();

  useEffect(() => {
    if (!isEnabled || isInert) return;

    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isInert]);
}
