import ALargeSmall from "lucide-react-native/icons/a-large-small";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ScanText from "lucide-react-native/icons/scan-text";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { IconButton } from "~/components/ui/IconButton";
import { useOverlays } from "~/hooks/useOverlays";
import { useTerminalSession } from "~/hooks/useTerminalSession";
import { formatLogin } from "~/lib/servers/server";
import { FontSizeStepper } from "./FontSizeStepper";
import type { SessionViewProps } from "./session-view-props";

export function TerminalMenuButton({
  session,
  view,
  onSearch,
}: SessionViewProps & { onSearch(): void }) {
  const { t } = useTranslation();
  const { showMenu, showSheet } = useOverlays();
  const { name, server, cols, rows, closeSession } = useTerminalSession(session);

  function showTerminalMenu(): void {
    showMenu({
      title: name,
      subtitle: server && `${formatLogin(server)} · ${cols}×${rows}`,
      items: [
        { label: t("terminal.search.label"), icon: Search, onPress: onSearch },
        {
          label: t("terminal.selectAll"),
          icon: ScanText,
          onPress: () => view.postMessage({ type: "selectAll" }),
        },
        {
          label: t("terminal.fontSize.title"),
          icon: ALargeSmall,
          onPress: () => showSheet(() => <FontSizeStepper />),
        },
        { label: t("terminal.close.action"), icon: X, isDestructive: true, onPress: closeSession },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label={t("terminal.menu")} onPress={showTerminalMenu} />;
}
