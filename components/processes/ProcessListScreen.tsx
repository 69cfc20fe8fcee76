import Cpu from "lucide-react-native/icons/cpu";
import MemoryStick from "lucide-react-native/icons/memory-stick";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { PolledListScreen } from "~/components/polling/PolledListScreen";
import { Chip } from "~/components/ui/Chip";
import { usePolledResource } from "~/hooks/usePolledResource";
import { useServices } from "~/hooks/useServices";
import type { RemoteProcess } from "~/lib/processes/parse-processes";
import { PROCESS_ORDERS, type ProcessOrder, selectProcesses } from "~/lib/processes/process-list";
import { createProcessReader } from "~/lib/processes/process-reader";
import type { Server } from "~/lib/servers/server";
import { ProcessRow } from "./ProcessRow";
import { useProcessActions } from "./useProcessActions";

const ORDER_ICONS = { cpu: Cpu, memory: MemoryStick };

export function ProcessListScreen({
  server,
  initialOrder,
}: {
  server: Server;
  initialOrder: ProcessOrder;
}) {
  const { t } = useTranslation();
  const { connectionPool } = useServices();
  const readValue = useMemo(() => createProcessReader(connectionPool), [connectionPool]);
  const resource = usePolledResource({ serverId: server.id, readValue });
  const { pendingPids, showProcess } = useProcessActions(server.id, resource.refreshAfterChange);
  const [order, setOrder] = useState(initialOrder);
  const selectItems = useCallback(
    (processes: RemoteProcess[], query: string) => selectProcesses(processes, order, query),
    [order]
  );

  return (
    <PolledListScreen
      server={server}
      resource={resource}
      title={t("processes.title")}
      searchLabel={t("processes.search")}
      selectedChip={order}
      chips={PROCESS_ORDERS.map((option) => (
        <Chip
          key={option}
          icon={ORDER_ICONS[option]}
          label={t(`metrics.${option}`)}
          isSelected={option === order}
          onPress={() => setOrder(option)}
        />
      ))}
      formatCount={(count) => t("processes.count", { count })}
      selectItems={selectItems}
      renderRow={(process) => (
        <ProcessRow
          process={process}
          order={order}
          isStale={resource.isStale}
          isBusy={pendingPids.includes(process.pid)}
          onPress={() => showProcess(process)}
        />
      )}
    />
  );
}
