import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { KeyboardController } from "react-native-keyboard-controller";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { IconButton } from "~/components/ui/IconButton";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOverlays } from "~/hooks/useOverlays";
import { useServers } from "~/hooks/useServers";
import { useServices } from "~/hooks/useServices";

export function NewSessionButton() {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const { terminalStore } = useServices();
  const servers = useServers();

  function showServerPicker(): void {
    void KeyboardController.dismiss();
    showSheet((closeSheet) => (
      <>
        <SheetTitle title={t("terminal.newSession")} />
        <ServerPicker
          servers={servers}
          onSelect={({ id }) => {
            closeSheet();
            terminalStore.getState().openSession({ serverId: id });
          }}
        />
      </>
    ));
  }

  return <IconButton icon={Plus} label={t("terminal.newSession")} onPress={showServerPicker} />;
}
