import { useTranslation } from "react-i18next";
import { DetailRow } from "~/components/ui/DetailRow";
import { ListCard } from "~/components/ui/ListCard";
import { Section } from "~/components/ui/Section";
import { useFormatters } from "~/hooks/useFormatters";
import type { UnitStatus } from "~/lib/systemd/unit-status";

export function UnitStatusSection({ status }: { status: UnitStatus }) {
  const { t } = useTranslation();
  const { formatAge, formatBytes, formatNumber } = useFormatters();
  const { stateDetail, stateAgeMs, unitFileState, mainPid, memoryBytes, restartCount } = status;

  return (
    <Section title={t("systemd.status.title")}>
      <ListCard>
        <DetailRow label={t("systemd.status.state")} value={stateDetail} />
        {stateAgeMs !== null && (
          <DetailRow label={t("systemd.status.changed")} value={formatAge(stateAgeMs)} />
        )}
        {unitFileState !== null && (
          <DetailRow label={t("systemd.status.atBoot")} value={unitFileState} />
        )}
        {mainPid !== null && <DetailRow label="PID" value={String(mainPid)} />}
        {memoryBytes !== null && (
          <DetailRow label={t("metrics.memory")} value={formatBytes(memoryBytes)} />
        )}
        {restartCount !== null && (
          <DetailRow label={t("systemd.status.restarts")} value={formatNumber(restartCount)} />
        )}
      </ListCard>
    </Section>
  );
}
