import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { FingerprintCard } from "~/components/prompts/FingerprintCard";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { CodeBlock } from "~/components/ui/CodeBlock";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { Section } from "~/components/ui/Section";
import { useServers } from "~/hooks/useServers";
import { useServices } from "~/hooks/useServices";
import { formatPublicKeyLine, listServersUsingKey, type SshKey } from "~/lib/keys/ssh-key";
import { KeyActionList } from "./KeyActionList";

export function KeyDetail({ sshKey }: { sshKey: SshKey }) {
  const { t } = useTranslation();
  const router = useRouter();
  const date = useServices().dateFormatter.formatShortDate(Date.parse(sshKey.createdAt));
  const servers = listServersUsingKey(useServers(), sshKey.id);

  return (
    <>
      <NavigationBar title={sshKey.name} />
      <ScrollContent>
        <FingerprintCard caption={t("keys.added", { date })} hostKey={sshKey} />
        <KeyActionList sshKey={sshKey} />
        <Section title={t("keys.publicKey")}>
          <CodeBlock text={formatPublicKeyLine(sshKey)} />
        </Section>
        {servers.length > 0 && (
          <Section title={t("keys.usedBy")}>
            <ServerPicker
              servers={servers}
              onSelect={({ id }) => router.navigate(`/servers/${id}/edit`)}
            />
          </Section>
        )}
      </ScrollContent>
    </>
  );
}
