import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { ServerStatusDot } from "~/components/servers/ServerStatusDot";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOverlays } from "~/hooks/useOverlays";
import { useServerPolling } from "~/hooks/useServerPolling";
import { useServers } from "~/hooks/useServers";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";

/** Shows the server of the Files tab, and opens the picker. */
export function ServerSelector({ server }: { server: Server }) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const { filePreferenceStore } = useServices();
  const servers = useServers();
  useServerPolling(useMemo(() => [server.id], [server.id]));

  function showPicker(): void {
    showSheet((closeSheet) => (
      <>
        <SheetTitle title={t("files.selectServer")} />
        <ServerPicker
          servers={servers}
          selection={{ role: "radio", serverIds: [server.id] }}
          onSelect={({ id }) => {
            closeSheet();
            filePreferenceStore.setState({ serverId: id });
          }}
        />
      </>
    ));
  }

  return (
    <Touchable
      aria-label={t("files.server", { name: server.name })}
      className="min-h-11 max-w-[44%] justify-center"
      onPress={showPicker}
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-input/70 px-2.5">
        <ServerStatusDot server={server} />
        <Text variant="control" color="foreground" numberOfLines={1} className="shrink">
          {server.name}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </View>
    </Touchable>
  );
}
