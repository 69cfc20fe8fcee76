import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { Screen } from "~/components/ui/Screen";
import { useKey } from "~/hooks/useKeys";
import type { SshKey } from "~/lib/keys/ssh-key";

/** The `Screen` of a route under `keys/[keyId]/`. It resolves that parameter to a key. */
export function KeyScreen({ children: renderContent }: { children(sshKey: SshKey): ReactNode }) {
  const { t } = useTranslation();
  const sshKey = useKey(useLocalSearchParams<{ keyId: string }>().keyId);

  return (
    <Screen>{sshKey ? renderContent(sshKey) : <NavigationBar title={t("keys.title")} />}</Screen>
  );
}
