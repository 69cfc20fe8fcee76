import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "~/lib/lock/pin";
import { PinPad } from "./PinPad";

/** Asks for a new PIN twice. */
export function NewPinEntry({ onConfirm }: { onConfirm(pin: string): void }) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState("");
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [mismatchCount, setMismatchCount] = useState(0);

  function startEntry(pin: string | null): void {
    setChosenPin(pin);
    setDigits("");
  }

  function handleRepetition(expectedPin: string, enteredDigits: string): void {
    if (enteredDigits.length > expectedPin.length) return;
    setDigits(enteredDigits);
    if (enteredDigits.length < expectedPin.length) return;
    if (enteredDigits === expectedPin) return onConfirm(expectedPin);

    setMismatchCount(mismatchCount + 1);
    startEntry(null);
  }

  if (chosenPin !== null) {
    return (
      <PinPad
        title={t("pin.repeat")}
        digits={digits}
        dotCount={chosenPin.length}
        rejectionCount={mismatchCount}
        onChange={(enteredDigits) => handleRepetition(chosenPin, enteredDigits)}
      />
    );
  }

  return (
    <PinPad
      title={t("pin.choose")}
      hint={t("pin.chooseHint")}
      error={mismatchCount > 0 && digits === "" ? t("pin.mismatch") : undefined}
      digits={digits}
      dotCount={Math.max(MIN_PIN_LENGTH, digits.length)}
      rejectionCount={mismatchCount}
      onChange={(enteredDigits) => setDigits(enteredDigits.slice(0, MAX_PIN_LENGTH))}
      footer={
        <Button
          label={t("common.continue")}
          isDisabled={digits.length < MIN_PIN_LENGTH}
          onPress={() => startEntry(digits)}
        />
      }
    />
  );
}
