import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { ServerStatusBadge } from "~/components/servers/ServerStatusBadge";
import { IconButton } from "~/components/ui/IconButton";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { SegmentedControl } from "~/components/ui/SegmentedControl";
import { TitleBar } from "~/components/ui/TitleBar";
import { useServerMenu } from "~/hooks/useServerMenu";
import { useServerPolling } from "~/hooks/useServerPolling";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";
import { ServerSubtitle } from "./ServerSubtitle";
import { SEGMENTS } from "./segments";

interface ServerDetailProps {
  server: Server;
  /** "pane" is the right half of the Dashboard on a wide window. */
  presentation: "screen" | "pane";
}

export function ServerDetail({ server, presentation }: ServerDetailProps) {
  const { t } = useTranslation();
  const { serverSelectionStore } = useServices();
  const segment = useStore(serverSelectionStore, (state) =>
    state.serverId === server.id ? state.segment : "overview"
  );
  const showServerMenu = useServerMenu(server);
  useServerPolling(useMemo(() => [server.id], [server.id]));

  // With the keyboard open, the terminal needs the header's height for its rows.
  const isHeaderHidden = useKeyboardState((state) => state.isVisible) && segment === "terminal";
  const isPane = presentation === "pane";
  const Header = isPane ? TitleBar : NavigationBar;
  const SegmentContent = SEGMENTS.find(({ name }) => name === segment)?.Content;

  return (
    <>
      <View className={isHeaderHidden ? "hidden" : "flex"}>
        <Header title={server.name} subtitle={<ServerSubtitle server={server} />}>
          <ServerStatusBadge server={server} />
          <IconButton
            variant={isPane ? "muted" : "plain"}
            icon={Ellipsis}
            label={t("common.moreActions")}
            onPress={showServerMenu}
          />
        </Header>
        <View className="px-4 pb-3">
          <SegmentedControl
            options={SEGMENTS.map(({ name }) => ({ value: name, label: t(`segments.${name}`) }))}
            selectedValue={segment}
            onChange={(name) =>
              serverSelectionStore.setState({ serverId: server.id, segment: name })
            }
          />
        </View>
      </View>
      {SegmentContent && <SegmentContent server={server} />}
    </>
  );
}
