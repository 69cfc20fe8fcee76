import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { Headline } from "~/components/ui/Headline";
import { SheetActions } from "~/components/ui/overlays/SheetActions";
import { formatEndpoint } from "~/lib/servers/server";
import type { HostKeyPrompt } from "~/stores/prompt-store";
import { FingerprintCard } from "./FingerprintCard";

export function HostKeyTrustPrompt({ prompt }: { prompt: HostKeyPrompt }) {
  const { t } = useTranslation();

  return (
    <>
      <Headline
        icon={ShieldCheck}
        title={t("prompts.trust.title")}
        message={t("prompts.trust.message")}
      />
      <FingerprintCard caption={formatEndpoint(prompt.server)} hostKey={prompt.hostKey} />
      <SheetActions onCancel={() => prompt.resolve(null)}>
        <Button label={t("prompts.trust.confirm")} onPress={() => prompt.resolve(true)} />
      </SheetActions>
    </>
  );
}
