import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { PolledListScreen } from "~/components/polling/PolledListScreen";
import { Chip } from "~/components/ui/Chip";
import { useFormatters } from "~/hooks/useFormatters";
import { usePolledResource } from "~/hooks/usePolledResource";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";
import { selectUnits, type Unit, type UnitState } from "~/lib/systemd/unit";
import { UnitRow } from "./UnitRow";

const STATE_FILTERS = [null, "failed", "running", "stopped"] as const;

export function UnitListScreen({ server }: { server: Server }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { systemdClient } = useServices();
  const readValue = useMemo(() => systemdClient.createUnitReader(), [systemdClient]);
  const resource = usePolledResource({ serverId: server.id, readValue });
  const [stateFilter, setStateFilter] = useState<UnitState | null>(null);
  const selectItems = useCallback(
    (units: Unit[], query: string) => selectUnits(units, stateFilter, query),
    [stateFilter]
  );

  function renderChip(state: UnitState | null) {
    const count = resource.value?.filter((unit) => unit.state === state).length ?? 0;
    if (state && count === 0 && state !== stateFilter) return null;

    const label = state
      ? `${t(`systemd.states.${state}`)} ${formatNumber(count)}`
      : t("common.all");
    return (
      <Chip
        key={state ?? "all"}
        label={label}
        isSelected={state === stateFilter}
        onPress={() => setStateFilter(state)}
      />
    );
  }

  return (
    <PolledListScreen
      server={server}
      resource={resource}
      title={t("systemd.title")}
      searchLabel={t("systemd.search")}
      selectedChip={stateFilter}
      chips={STATE_FILTERS.map(renderChip)}
      formatCount={(count) => t("systemd.count", { count })}
      selectItems={selectItems}
      renderRow={(unit) => <UnitRow serverId={server.id} unit={unit} isStale={resource.isStale} />}
      onClearFilter={() => setStateFilter(null)}
    />
  );
}
