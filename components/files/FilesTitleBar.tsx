import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { ServerStatusDot } from "~/components/servers/ServerStatusDot";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { TitleBar } from "~/components/ui/TitleBar";
import { Touchable } from "~/components/ui/Touchable";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useLayoutWidth } from "~/hooks/useLayoutWidth";
import { useOverlays } from "~/hooks/useOverlays";
import { useServerPolling } from "~/hooks/useServerPolling";
import { useServers } from "~/hooks/useServers";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";

/** The margins, one icon button and the title in its longest language. */
const RESERVED_WIDTH = 216;
const MIN_SELECTOR_WIDTH = 104;
const MIN_SELECTOR_WIDTH_WITH_CHEVRON = 140;

/** The title of the Files tab, with its server and the button that opens the picker. */
export function FilesTitleBar({ server, children }: { server: Server; children: ReactNode }) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const { filePreferenceStore } = useServices();
  const servers = useServers();
  const { width, handleLayout } = useLayoutWidth();
  const maxWidth = Math.max(MIN_SELECTOR_WIDTH, width - RESERVED_WIDTH);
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
    <View onLayout={handleLayout}>
      <TitleBar title={t("tabs.files")}>
        <Touchable
          aria-label={t("files.server", { name: server.name })}
          className="min-h-11 justify-center"
          style={{ maxWidth }}
          onPress={showPicker}
        >
          <View className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-input/70 px-2.5">
            <ServerStatusDot server={server} />
            <Text variant="control" color="foreground" numberOfLines={1} className="shrink">
              {server.name}
            </Text>
            {maxWidth >= MIN_SELECTOR_WIDTH_WITH_CHEVRON && <Icon icon={ChevronDown} size={16} />}
          </View>
        </Touchable>
        {children}
      </TitleBar>
    </View>
  );
}
