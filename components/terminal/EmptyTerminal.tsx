import SquareTerminal from "lucide-react-native/icons/square-terminal";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AddServerButton } from "~/components/servers/AddServerButton";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { ContentColumn } from "~/components/ui/ContentColumn";
import { EmptyState } from "~/components/ui/EmptyState";
import { Headline } from "~/components/ui/Headline";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { TitleBar } from "~/components/ui/TitleBar";
import { useOpenTerminal } from "~/hooks/useOpenTerminal";
import { useServers } from "~/hooks/useServers";

export function EmptyTerminal() {
  const { t } = useTranslation();
  const servers = useServers();
  const openTerminal = useOpenTerminal();
  const headline = { icon: SquareTerminal, title: t("terminal.empty.title") };

  return (
    <>
      <ContentColumn>
        <TitleBar title={t("tabs.terminal")} />
      </ContentColumn>
      {servers.length > 0 ? (
        <ScrollContent>
          <View className="px-6 py-6">
            <Headline {...headline} message={t("terminal.empty.pickServer")} />
          </View>
          <ServerPicker servers={servers} onSelect={({ id }) => openTerminal({ serverId: id })} />
        </ScrollContent>
      ) : (
        <EmptyState {...headline} message={t("terminal.empty.addServer")}>
          <AddServerButton />
        </EmptyState>
      )}
    </>
  );
}
