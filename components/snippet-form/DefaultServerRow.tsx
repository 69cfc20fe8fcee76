import { useTranslation } from "react-i18next";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { Card } from "~/components/ui/Card";
import { ChoiceRow } from "~/components/ui/ChoiceRow";
import { ListRow } from "~/components/ui/ListRow";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOverlays } from "~/hooks/useOverlays";
import { useServer, useServers } from "~/hooks/useServers";

interface DefaultServerRowProps {
  serverId: string | null;
  onChange(serverId: string | null): void;
}

export function DefaultServerRow({ serverId, onChange }: DefaultServerRowProps) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const servers = useServers();
  const title = t("snippets.form.defaultServer");

  function renderSheet(closeSheet: () => void) {
    function selectServer(selectedId: string | null): void {
      closeSheet();
      onChange(selectedId);
    }

    return (
      <>
        <SheetTitle title={title} />
        <Card>
          <ChoiceRow
            role="radio"
            title={t("snippets.noDefaultServer")}
            isSelected={serverId === null}
            onPress={() => selectServer(null)}
          />
        </Card>
        {servers.length > 0 && (
          <ServerPicker
            servers={servers}
            selection={{ role: "radio", serverIds: [serverId] }}
            onSelect={({ id }) => selectServer(id)}
          />
        )}
      </>
    );
  }

  return (
    <ListRow
      title={title}
      value={useServer(serverId)?.name ?? t("common.none")}
      onPress={() => showSheet(renderSheet)}
    />
  );
}
