import { useTranslation } from "react-i18next";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { useLockState } from "~/hooks/useLockState";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { BIOMETRIC_ICONS } from "./biometric-icons";

export function BiometricsRow() {
  const { t } = useTranslation();
  const { appLock } = useServices();
  const { runAction } = useOverlays();
  const { settings, biometricKind } = useLockState();
  const displayedKind = biometricKind ?? "generic";

  return (
    <SwitchRow
      icon={BIOMETRIC_ICONS[displayedKind]}
      title={t(`lock.biometrics.${displayedKind}`)}
      subtitle={biometricKind ? undefined : t("lock.biometricsUnavailable")}
      isOn={settings.biometrics}
      isDisabled={!biometricKind && !settings.biometrics}
      onChange={(isOn) => runAction(() => appLock.setBiometrics(isOn))}
    />
  );
}
