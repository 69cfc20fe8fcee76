import { useTranslation } from "react-i18next";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { Card } from "~/components/ui/Card";
import { ChoiceRow } from "~/components/ui/ChoiceRow";
import { ListRow } from "~/components/ui/ListRow";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOverlays } from "~/hooks/useOverlays";
import { useServer, useServers } from "~/hooks/useServers";
import { listJumpHostOptions } from "~/lib/servers/jump-hosts";

interface JumpHostRowProps {
  /** Undefined for a server that is not saved yet. */
  serverId: string | undefined;
  jumpServerId: string | null;
  onChange(jumpServerId: string | null): void;
}

function JumpHostSelection(props: JumpHostRowProps & { onClose(): void }) {
  const { t } = useTranslation();
  const servers = listJumpHostOptions(useServers(), props.serverId);

  function selectJumpHost(jumpServerId: string | null): void {
    props.onClose();
    props.onChange(jumpServerId);
  }

  return (
    <>
      <SheetTitle
        title={t("serverForm.jumpHost.title")}
        subtitle={t("serverForm.jumpHost.message")}
      />
      <Card>
        <ChoiceRow
          role="radio"
          title={t("serverForm.jumpHost.direct")}
          isSelected={props.jumpServerId === null}
          onPress={() => selectJumpHost(null)}
        />
      </Card>
      {servers.length > 0 && (
        <ServerPicker
          servers={servers}
          selection={{ role: "radio", serverIds: [props.jumpServerId] }}
          onSelect={({ id }) => selectJumpHost(id)}
        />
      )}
    </>
  );
}

export function JumpHostRow(props: JumpHostRowProps) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();

  return (
    <ListRow
      title={t("serverForm.jumpHost.title")}
      value={useServer(props.jumpServerId)?.name ?? t("common.none")}
      onPress={() =>
        showSheet((closeSheet) => <JumpHostSelection {...props} onClose={closeSheet} />)
      }
    />
  );
}
