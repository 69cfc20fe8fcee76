import OctagonX from "lucide-react-native/icons/octagon-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFailureSheet } from "~/components/servers/useFailureSheet";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import type { RemoteProcess } from "~/lib/processes/parse-processes";
import { type ProcessSignal, signalProcess } from "~/lib/processes/signal-process";
import { ProcessSheet } from "./ProcessSheet";

/** Opens a process's sheet, and sends the signal that the user confirms there. */
export function useProcessActions(serverId: string, refreshAfterChange: () => Promise<void>) {
  const { t } = useTranslation();
  const { commandRunner } = useServices();
  const { confirmAction, showSheet, showToast } = useOverlays();
  const showFailure = useFailureSheet();
  const [pendingPids, setPendingPids] = useState<number[]>([]);

  async function confirmAndSignal(process: RemoteProcess, signal: ProcessSignal): Promise<void> {
    const { name, pid, user } = process;
    const isConfirmed = await confirmAction({
      icon: OctagonX,
      title: t(`processes.${signal}.title`, { name }),
      message: t(`processes.${signal}.message`, { pid, user }),
      confirmLabel: t(`processes.${signal}.label`),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setPendingPids((pids) => [...pids, pid]);
    try {
      await signalProcess(commandRunner, serverId, process, signal);
      showToast(t("processes.signalSent", { name, signal: `SIG${signal}` }));
    } catch (error) {
      showFailure(name, error);
    }
    await refreshAfterChange();
    setPendingPids((pids) => pids.filter((pendingPid) => pendingPid !== pid));
  }

  function showProcess(process: RemoteProcess): void {
    showSheet((closeSheet) => (
      <ProcessSheet
        process={process}
        onSignal={(signal) => {
          closeSheet();
          void confirmAndSignal(process, signal);
        }}
      />
    ));
  }

  return { pendingPids, showProcess };
}
