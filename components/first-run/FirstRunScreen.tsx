import { useState } from "react";
import { ProtectionStep } from "./ProtectionStep";
import { WelcomeStep } from "./WelcomeStep";
import { Screen } from "~/components/ui/Screen";

export function FirstRunScreen() {
  const [step, setStep] = useState<"welcome" | "protection">("welcome");

  return (
    <Screen>
      {step === "welcome" ? (
        <WelcomeStep onContinue={() => setStep("protection")} />
      ) : (
        <ProtectionStep onBack={() => setStep("welcome")} />
      )}
    </Screen>
  );
}
