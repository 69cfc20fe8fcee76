import { useMemo } from "react";
import { LogViewer } from "~/components/logs/LogViewer";
import type { LogSource } from "~/lib/logs/log-source";
import type { Server } from "~/lib/servers/server";
import { buildJournalCommand } from "~/lib/systemd/systemd-commands";
import { formatUnitName } from "~/lib/systemd/unit";

interface UnitJournalProps {
  server: Server;
  unitName: string;
  usesSudo: boolean;
}

export function UnitJournal({ server, unitName, usesSudo }: UnitJournalProps) {
  const source = useMemo<LogSource>(
    () => ({
      serverId: server.id,
      usesSudo,
      buildCommand: (options) => buildJournalCommand(unitName, options),
    }),
    [server.id, unitName, usesSudo]
  );
  return <LogViewer server={server} title={formatUnitName(unitName)} source={source} />;
}
