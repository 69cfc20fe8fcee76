import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { IconButton } from "~/components/ui/IconButton";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOpenTerminal } from "~/hooks/useOpenTerminal";
import { useOverlays } from "~/hooks/useOverlays";
import { useServers } from "~/hooks/useServers";

export function NewSessionButton() {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const openTerminal = useOpenTerminal();
  const servers = useServers();

  function showServerPicker(): void {
    showSheet((closeSheet) => (
      <>
        <SheetTitle title={t("terminal.newSession")} />
        <ServerPicker
          servers={servers}
          onSelect={({ id }) => {
            closeSheet();
            openTerminal({ serverId: id });
          }}
        />
      </>
    ));
  }

  return <IconButton icon={Plus} label={t("terminal.newSession")} onPress={showServerPicker} />;
}
