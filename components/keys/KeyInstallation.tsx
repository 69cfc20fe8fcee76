import KeyRound from "lucide-react-native/icons/key-round";
import ServerIcon from "lucide-react-native/icons/server";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AddServerButton } from "~/components/servers/AddServerButton";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { Section } from "~/components/ui/Section";
import { Spinner } from "~/components/ui/Spinner";
import { Text } from "~/components/ui/Text";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useOverlays } from "~/hooks/useOverlays";
import { useServers } from "~/hooks/useServers";
import { useServices } from "~/hooks/useServices";
import type { SshKey } from "~/lib/keys/ssh-key";
import { formatLogin, type Server } from "~/lib/servers/server";
import { KeySwitchOffer } from "./KeySwitchOffer";

export function KeyInstallation({ sshKey }: { sshKey: SshKey }) {
  const { t } = useTranslation();
  const { keyLoginActions } = useServices();
  const { confirmAction } = useOverlays();
  const servers = useServers();
  const [targetServerName, setTargetServerName] = useState("");

  const installation = useAsyncAction(async (server: Server) => {
    setTargetServerName(server.name);
    await keyLoginActions.installKey(server.id, sshKey);
    return server;
  });

  async function confirmAndInstallKey(server: Server): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: KeyRound,
      title: t("keys.install.confirmTitle", { name: server.name }),
      message: t("keys.install.confirmMessage", { login: formatLogin(server) }),
      confirmLabel: t("keys.install.action"),
    });
    if (isConfirmed) await installation.run(server);
  }

  function renderContent() {
    const { isRunning, result: server, error } = installation;
    if (server) return <KeySwitchOffer server={server} keyId={sshKey.id} />;
    if (isRunning) {
      return (
        <EmptyState icon={KeyRound} title={t("keys.install.running")}>
          <Spinner />
        </EmptyState>
      );
    }
    if (servers.length === 0) {
      return (
        <EmptyState icon={ServerIcon} title={t("dashboard.empty.title")}>
          <AddServerButton />
        </EmptyState>
      );
    }
    return (
      <ScrollContent>
        {error && (
          <ErrorNotice error={error}>
            <Text variant="mono" className="mt-1.5">
              {targetServerName}
            </Text>
          </ErrorNotice>
        )}
        <Section title={t("keys.install.chooseServer")}>
          <ServerPicker servers={servers} onSelect={confirmAndInstallKey} />
        </Section>
      </ScrollContent>
    );
  }

  return (
    <>
      <NavigationBar title={t("keys.install.title")} subtitle={sshKey.name} />
      {renderContent()}
    </>
  );
}
