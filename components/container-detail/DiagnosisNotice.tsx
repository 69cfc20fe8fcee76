import { useTranslation } from "react-i18next";
import { AnsiText } from "~/components/logs/AnsiText";
import { Notice } from "~/components/ui/Notice";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useFormatters } from "~/hooks/useFormatters";
import { diagnoseContainer } from "~/lib/docker/diagnose-container";
import type { Inspection } from "~/lib/docker/parse-inspection";

/** One sentence on why the container stopped or is unhealthy. */
export function DiagnosisNotice({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation();
  const { formatAge, formatBytes } = useFormatters();
  const currentTime = useCurrentTime(1000);
  const diagnosis = diagnoseContainer(inspection, currentTime);
  if (!diagnosis) return null;

  const { reason, tone, evidence } = diagnosis;
  const { exitCode, finishedAt, memoryLimitBytes, restartCount } = inspection;
  const values = {
    exitCode,
    age: formatAge(currentTime - (finishedAt ?? currentTime)),
    limit: formatBytes(memoryLimitBytes ?? 0),
    restarts: restartCount > 0 ? t("docker.diagnosis.restarts", { count: restartCount }) : "",
  };

  return (
    <Notice
      tone={tone}
      title={t(`docker.diagnosis.${reason}.title`)}
      message={t(`docker.diagnosis.${reason}.message`, values)}
    >
      {evidence ? (
        <AnsiText text={evidence} className="mt-2.5 rounded-lg bg-background/60 p-2.5" />
      ) : null}
    </Notice>
  );
}
