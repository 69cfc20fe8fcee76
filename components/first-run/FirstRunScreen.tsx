import { useState } from "react";
import { Screen } from "~/components/ui/Screen";
import { ProtectionStep } from "./ProtectionStep";
import { WelcomeStep } from "./WelcomeStep";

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
