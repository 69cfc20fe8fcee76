import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { useServices } from "~/hooks/useServices";

/** Stays busy after a press, because a process has 2 s to end before it is killed. */
export function StopButton({ runId }: { runId: string }) {
  const { t } = useTranslation();
  const { snippetRunStore } = useServices();
  const [isStopping, setIsStopping] = useState(false);

  function stopRun(): void {
    setIsStopping(true);
    snippetRunStore.getState().stopRun(runId);
  }

  return (
    <Button
      variant="linkDestructive"
      size="compact"
      label={t("snippets.stop")}
      isBusy={isStopping}
      onPress={stopRun}
    />
  );
}
