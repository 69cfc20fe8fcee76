import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { useRunLauncher } from "~/components/snippets/useRunLauncher";
import { BottomActions } from "~/components/ui/BottomActions";
import { Button } from "~/components/ui/Button";
import type { Snippet } from "~/lib/snippets/snippet";
import { filterResults, type SnippetRun } from "~/lib/snippets/snippet-run";

/** Repeats a finished run: on its failed servers when it has any, and otherwise on all of them. */
export function RerunActions({ snippet, run }: { snippet: Snippet; run: SnippetRun }) {
  const { t } = useTranslation();
  const { runOnServers } = useRunLauncher(snippet, "replace");
  const failedResults = filterResults(run, "failed");
  const isFailedOnly = failedResults.length > 0 && run.results.length > 1;
  const serverIds = (isFailedOnly ? failedResults : run.results).map(({ serverId }) => serverId);

  return (
    <BottomActions>
      <Button
        variant={isFailedOnly ? "primary" : "outline"}
        icon={RotateCw}
        label={
          isFailedOnly
            ? t("snippets.rerunFailed", { count: serverIds.length })
            : t("snippets.rerun")
        }
        onPress={() => runOnServers(serverIds, run)}
      />
    </BottomActions>
  );
}
