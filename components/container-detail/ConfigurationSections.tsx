import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DetailRow } from "~/components/ui/DetailRow";
import { ListCard } from "~/components/ui/ListCard";
import { Section } from "~/components/ui/Section";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useFormatters } from "~/hooks/useFormatters";
import type { Inspection } from "~/lib/docker/parse-inspection";
import { MISSING_VALUE } from "~/lib/i18n/create-formatters";

function RowSection({ title, children }: { title: string; children: ReactElement[] }) {
  if (children.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>{children}</ListCard>
    </Section>
  );
}

export function ConfigurationSections({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation();
  const { formatAge, formatNumber } = useFormatters();
  const currentTime = useCurrentTime();
  const { state, startedAt, restartCount } = inspection;

  return (
    <>
      <Section title={t("common.details")}>
        <ListCard>
          {(state === "exited" || state === "restarting") && (
            <DetailRow label={t("docker.detail.exitCode")} value={String(inspection.exitCode)} />
          )}
          {startedAt !== null && (
            <DetailRow
              label={t("docker.detail.started")}
              value={formatAge(currentTime - startedAt)}
            />
          )}
          <DetailRow label={t("docker.restartPolicy")} value={inspection.restartPolicy} />
          {restartCount > 0 && (
            <DetailRow label={t("docker.detail.restarts")} value={formatNumber(restartCount)} />
          )}
          <DetailRow label={t("docker.detail.id")} value={inspection.id} />
        </ListCard>
      </Section>
      <RowSection title={t("docker.ports")}>
        {inspection.ports.map(({ containerPort, hostEndpoints }) => (
          <DetailRow
            key={containerPort}
            label={t(
              hostEndpoints.length > 0 ? "docker.detail.published" : "docker.detail.notPublished"
            )}
            value={
              hostEndpoints.map((endpoint) => `${endpoint}:${containerPort}`).join("\n") ||
              containerPort
            }
          />
        ))}
      </RowSection>
      <RowSection title={t("docker.detail.mounts")}>
        {inspection.mounts.map(({ source, destination, isReadOnly }) => (
          <DetailRow
            key={destination}
            isLabelMonospace
            label={isReadOnly ? `${destination} · ${t("docker.detail.readOnly")}` : destination}
            value={source}
          />
        ))}
      </RowSection>
      <RowSection title={t("docker.detail.networks")}>
        {inspection.networks.map(({ name, address }) => (
          <DetailRow key={name} label={name} value={address || MISSING_VALUE} />
        ))}
      </RowSection>
    </>
  );
}
