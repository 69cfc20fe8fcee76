import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLockState } from "~/hooks/useLockState";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { NewPinEntry } from "./NewPinEntry";
import { PinCheck } from "./PinCheck";

export type PinEditMode = "set" | "change" | "remove";

/** Sets, changes or removes the PIN. When one exists, it asks for that first, in every mode. */
export function PinEditor({ mode, onDone }: { mode: PinEditMode; onDone(): void }) {
  const { t } = useTranslation();
  const { appLock } = useServices();
  const { runAction, showToast } = useOverlays();
  const [isVerified, setIsVerified] = useState(useLockState().settings.pin === null);

  async function savePin(pin: string | null): Promise<void> {
    await appLock.setPin(pin);
    showToast(pin === null ? t("pin.removed") : t("pin.saved"));
    onDone();
  }

  async function verifyCurrentPin(pin: string): Promise<boolean> {
    if (!(await appLock.verifyPin(pin))) return false;

    if (mode === "remove") await savePin(null);
    else setIsVerified(true);
    return true;
  }

  if (!isVerified) return <PinCheck title={t("pin.enterCurrent")} verifyPin={verifyCurrentPin} />;
  return <NewPinEntry onConfirm={(pin) => runAction(() => savePin(pin))} />;
}
