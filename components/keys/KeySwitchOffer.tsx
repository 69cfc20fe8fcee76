import { useRouter } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";

/** Shown once the key has logged in to `server`. */
export function KeySwitchOffer({ server, keyId }: { server: Server; keyId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { keyLoginActions } = useServices();
  const { runAction, showToast } = useOverlays();

  async function switchToKey(): Promise<void> {
    await keyLoginActions.switchServerToKey(server.id, keyId);
    showToast(t("keys.install.switched", { name: server.name }));
    router.back();
  }

  return (
    <EmptyState
      icon={ShieldCheck}
      color="success"
      title={t("keys.install.successTitle", { name: server.name })}
      message={t("keys.install.successMessage")}
    >
      <Button label={t("keys.install.switch")} onPress={() => runAction(switchToKey)} />
      <Button variant="ghost" label={t("keys.notNow")} onPress={router.back} />
    </EmptyState>
  );
}
