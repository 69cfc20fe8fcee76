import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { CodeBlock } from "~/components/ui/CodeBlock";
import { DetailRow } from "~/components/ui/DetailRow";
import { ListCard } from "~/components/ui/ListCard";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useFormatters } from "~/hooks/useFormatters";
import type { RemoteProcess } from "~/lib/processes/parse-processes";
import { getProcessStateName } from "~/lib/processes/process-list";
import type { ProcessSignal } from "~/lib/processes/signal-process";

interface ProcessSheetProps {
  process: RemoteProcess;
  onSignal(signal: ProcessSignal): void;
}

export function ProcessSheet({ process, onSignal }: ProcessSheetProps) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatters();
  const { name, pid, user, commandLine, cpuPct, memoryBytes } = process;

  return (
    <>
      <SheetTitle
        title={name}
        subtitle={`PID ${pid} · ${t(`processes.states.${getProcessStateName(process)}`)}`}
      />
      {commandLine ? <CodeBlock text={commandLine} /> : null}
      <ListCard className="rounded-xl">
        <DetailRow label={t("processes.user")} value={user} />
        <DetailRow label={t("metrics.cpu")} value={formatPercent(cpuPct, 1)} />
        <DetailRow label={t("metrics.memory")} value={formatBytes(memoryBytes)} />
      </ListCard>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label={t("processes.TERM.label")}
          className="min-w-[45%] grow"
          onPress={() => onSignal("TERM")}
        />
        <Button
          variant="outlineDestructive"
          label={t("processes.KILL.label")}
          className="min-w-[45%] grow"
          onPress={() => onSignal("KILL")}
        />
      </View>
    </>
  );
}
