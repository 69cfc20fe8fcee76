import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { ChoiceRow } from "~/components/ui/ChoiceRow";
import { Headline } from "~/components/ui/Headline";
import { SheetActions } from "~/components/ui/overlays/SheetActions";
import { formatEndpoint } from "~/lib/servers/server";
import type { HostKeyPrompt } from "~/stores/prompt-store";
import { FingerprintCard } from "./FingerprintCard";

export function HostKeyChangedPrompt({ prompt }: { prompt: HostKeyPrompt }) {
  const { t } = useTranslation();
  // The checkbox prevents a tap that was meant for the previous prompt from accepting this key.
  const [isVerified, setIsVerified] = useState(false);
  const { server } = prompt;
  const trustedKey = {
    type: server.hostKeyType ?? "",
    fingerprint: server.hostKeyFingerprint ?? "",
  };

  return (
    <>
      <Headline
        icon={ShieldAlert}
        color="destructive"
        title={t("prompts.mismatch.title")}
        message={t("prompts.mismatch.message", { endpoint: formatEndpoint(server) })}
      />
      <View className="gap-2">
        <FingerprintCard
          caption={t("prompts.mismatch.trustedKey")}
          hostKey={trustedKey}
          color="muted-foreground"
        />
        <FingerprintCard
          caption={t("prompts.mismatch.newKey")}
          hostKey={prompt.hostKey}
          color="destructive"
        />
        <Card>
          <ChoiceRow
            role="checkbox"
            title={t("prompts.mismatch.verified")}
            isSelected={isVerified}
            onPress={() => setIsVerified(!isVerified)}
          />
        </Card>
      </View>
      <SheetActions
        cancelLabel={t("prompts.mismatch.cancel")}
        onCancel={() => prompt.resolve(null)}
      >
        <Button
          variant="destructive"
          label={t("prompts.mismatch.confirm")}
          isDisabled={!isVerified}
          onPress={() => prompt.resolve(true)}
        />
      </SheetActions>
    </>
  );
}
