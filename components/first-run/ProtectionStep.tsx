import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BiometricsRow } from "~/components/lock/BiometricsRow";
import { type PinEditMode, PinEditor } from "~/components/lock/PinEditor";
import { PinRow } from "~/components/lock/PinRow";
import { Button } from "~/components/ui/Button";
import { Headline } from "~/components/ui/Headline";
import { ListCard } from "~/components/ui/ListCard";
import { useBackButton } from "~/hooks/useBackButton";
import { useLockState } from "~/hooks/useLockState";
import { useOverlays } from "~/hooks/useOverlays";
import { useSettings } from "~/hooks/useSettings";
import { isLockEnabled } from "~/lib/lock/lock-settings";
import { StepLayout } from "./StepLayout";

export function ProtectionStep({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  const { runAction } = useOverlays();
  const { updateSettings } = useSettings();
  const hasLock = isLockEnabled(useLockState().settings);
  const [pinEditMode, setPinEditMode] = useState<PinEditMode | null>(null);
  const closePinEditor = () => setPinEditMode(null);
  const goBack = pinEditMode ? closePinEditor : onBack;

  useBackButton(goBack, true);

  return (
    <>
      <Button
        variant="link"
        size="compact"
        className="m-1 self-start"
        label={t("common.back")}
        onPress={goBack}
      />
      {pinEditMode ? (
        <PinEditor mode={pinEditMode} onDone={closePinEditor} />
      ) : (
        <StepLayout
          action={
            <Button
              variant={hasLock ? "primary" : "outline"}
              label={hasLock ? t("firstRun.finish") : t("firstRun.skip")}
              onPress={() => runAction(() => updateSettings({ isSetupComplete: true }))}
            />
          }
        >
          <Headline
            icon={ShieldCheck}
            title={t("firstRun.protect.title")}
            message={t("firstRun.protect.message")}
          />
          <ListCard>
            <PinRow onEdit={setPinEditMode} />
            <BiometricsRow />
          </ListCard>
        </StepLayout>
      )}
    </>
  );
}
