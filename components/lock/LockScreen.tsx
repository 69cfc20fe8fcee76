import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { Screen } from "~/components/ui/Screen";
import { useAppStatus } from "~/hooks/useAppStatus";
import { useBackButton } from "~/hooks/useBackButton";
import { useDataErasure } from "~/hooks/useDataErasure";
import { useLockState } from "~/hooks/useLockState";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { PinCheck } from "./PinCheck";
import { BIOMETRIC_ICONS } from "./biometric-icons";

export function LockScreen() {
  const { t } = useTranslation();
  const { appLock } = useServices();
  const { runAction } = useOverlays();
  const { isForeground } = useAppStatus();
  const { settings, biometricKind } = useLockState();
  const confirmAndEraseData = useDataErasure();
  const hasPromptedRef = useRef(false);
  const enabledKind = settings.biometrics ? biometricKind : null;
  const canPrompt = enabledKind !== null || settings.pin === null;
  const unlockWithBiometrics = () => runAction(appLock.unlockWithBiometrics);

  useBackButton(BackHandler.exitApp, true);

  // Once for each lock: on Android, cancelling the prompt is itself a return to the foreground.
  useEffect(() => {
    if (!canPrompt || !isForeground || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void runAction(appLock.unlockWithBiometrics);
  }, [appLock, canPrompt, isForeground, runAction]);

  if (settings.pin === null) {
    return (
      <Screen>
        <EmptyState icon={LockKeyhole} title={t("lock.locked")}>
          <Button
            icon={BIOMETRIC_ICONS[biometricKind ?? "generic"]}
            label={t("lock.unlock")}
            onPress={unlockWithBiometrics}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <PinCheck
        title={t("lock.enterPin")}
        verifyPin={appLock.unlockWithPin}
        cornerKey={
          enabledKind && {
            icon: BIOMETRIC_ICONS[enabledKind],
            label: t(`lock.biometrics.${enabledKind}`),
            onPress: unlockWithBiometrics,
          }
        }
        footer={
          <Button
            variant="link"
            size="small"
            label={t("lock.forgotPin.action")}
            onPress={() => confirmAndEraseData(t("lock.forgotPin.title"))}
          />
        }
      />
    </Screen>
  );
}
