import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLockState } from "~/hooks/useLockState";
import { useOverlays } from "~/hooks/useOverlays";
import { calculateLockoutSec, countRemainingAttempts, formatCountdown } from "~/lib/lock/pin";
import { PinPad, type PinPadProps } from "./PinPad";

interface PinCheckProps extends Pick<PinPadProps, "title" | "cornerKey" | "footer"> {
  /** Called when the last digit is entered. Resolves to whether the PIN is right. */
  verifyPin(pin: string): Promise<boolean>;
}

/** Asks for the current PIN, and shows the remaining attempts or the lockout. */
export function PinCheck({ verifyPin, ...padProps }: PinCheckProps) {
  const { t } = useTranslation();
  const { runAction } = useOverlays();
  const { pin, failedPinCount, lockoutRemainingSec } = useLockState().settings;
  const [digits, setDigits] = useState("");
  const [rejectionCount, setRejectionCount] = useState(0);
  const pinLength = pin?.length ?? 0;
  const isVerifying = digits.length === pinLength;

  function getErrorText(): string | undefined {
    if (lockoutRemainingSec > 0) {
      return t("lock.lockout", { countdown: formatCountdown(lockoutRemainingSec) });
    }
    const hasLockoutEnded = calculateLockoutSec(failedPinCount) > 0;
    if (failedPinCount === 0 || hasLockoutEnded) return undefined;
    return t("lock.wrongPin", { count: countRemainingAttempts(failedPinCount) });
  }

  async function handleChange(enteredDigits: string): Promise<void> {
    if (isVerifying) return;
    setDigits(enteredDigits);
    if (enteredDigits.length < pinLength) return;

    const isCorrect = await verifyPin(enteredDigits).finally(() => setDigits(""));
    if (!isCorrect) setRejectionCount(rejectionCount + 1);
  }

  return (
    <PinPad
      {...padProps}
      error={getErrorText()}
      digits={digits}
      dotCount={pinLength}
      rejectionCount={rejectionCount}
      isDisabled={lockoutRemainingSec > 0}
      onChange={(enteredDigits) => runAction(() => handleChange(enteredDigits))}
    />
  );
}
