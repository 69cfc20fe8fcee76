import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import type { Snippet } from "~/lib/snippets/snippet";
import type { SnippetRun } from "~/lib/snippets/snippet-run";
import { needsRunConfirmation } from "~/lib/snippets/targets";
import { RunPlan } from "./RunPlan";

/** Starts a run after its confirmation, and opens its screen with `navigationMethod`. */
export function useRunLauncher(snippet: Snippet, navigationMethod: "navigate" | "replace") {
  const { t } = useTranslation();
  const router = useRouter();
  const { serverStore, snippetRunStore } = useServices();
  const { confirmAction, runAction } = useOverlays();

  function confirmRun(serverIds: string[]): Promise<boolean> {
    const servers = serverIds.map(serverStore.getState().getServer);
    return confirmAction({
      title: t("snippets.confirm.title", { title: snippet.title }),
      content: <RunPlan snippet={snippet} servers={servers} />,
      confirmLabel: t(snippet.usesSudo ? "snippets.form.sudo" : "snippets.confirm.action"),
    });
  }

  function runOnServers(serverIds: string[], previousRun?: SnippetRun): void {
    void runAction(async () => {
      const needsConfirmation = needsRunConfirmation(snippet, serverIds, previousRun);
      if (needsConfirmation && !(await confirmRun(serverIds))) return;

      const run = snippetRunStore.getState().startRun(snippet, serverIds);
      router[navigationMethod](`/snippets/${snippet.id}/runs/${run.id}`);
    });
  }

  function openTargetSelection(): void {
    router.navigate(`/snippets/${snippet.id}/targets`);
  }

  function runOnDefaultServer(): void {
    if (snippet.defaultServerId === null) openTargetSelection();
    else runOnServers([snippet.defaultServerId]);
  }

  return { runOnServers, runOnDefaultServer, openTargetSelection };
}
