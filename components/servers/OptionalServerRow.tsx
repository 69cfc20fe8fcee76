import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/Card";
import { ChoiceRow } from "~/components/ui/ChoiceRow";
import { ListRow } from "~/components/ui/ListRow";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOverlays } from "~/hooks/useOverlays";
import { useServer } from "~/hooks/useServers";
import type { Server } from "~/lib/servers/server";
import { ServerPicker } from "./ServerPicker";

interface OptionalServerRowProps {
  title: string;
  /** Shown below the sheet's title. */
  description?: string;
  /** The label of the choice that selects no server. */
  noServerLabel: string;
  serverId: string | null;
  listOptions(): Server[];
  onChange(serverId: string | null): void;
}

/** A form row whose sheet selects one server or none. */
export function OptionalServerRow({
  title,
  description,
  noServerLabel,
  serverId,
  listOptions,
  onChange,
}: OptionalServerRowProps) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();

  function renderSheet(closeSheet: () => void) {
    const servers = listOptions();

    function selectServer(selectedId: string | null): void {
      closeSheet();
      onChange(selectedId);
    }

    return (
      <>
        <SheetTitle title={title} subtitle={description} />
        <Card>
          <ChoiceRow
            role="radio"
            title={noServerLabel}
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
