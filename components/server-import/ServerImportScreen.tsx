import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorState } from "~/components/ui/ErrorState";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { Screen } from "~/components/ui/Screen";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useServices } from "~/hooks/useServices";
import { pickTextFile } from "~/lib/local-files/pick-text-file";
import { MAX_IMPORT_BYTES } from "~/lib/server-import/import-source";
import { parseImportFile } from "~/lib/server-import/parse-import-file";
import type { Server } from "~/lib/servers/server";
import { ImportKeyOffer } from "./ImportKeyOffer";
import { ImportPreview } from "./ImportPreview";

const IMPORT_FILE_LIMIT = { maxBytes: MAX_IMPORT_BYTES, errorCode: "importTooLarge" } as const;

export function ServerImportScreen() {
  const { t } = useTranslation();
  const { adapters, serverStore } = useServices();
  const [importedServers, setImportedServers] = useState<Server[]>();

  const { run, isRunning, result, error } = useAsyncAction(async () => {
    const file = await pickTextFile(adapters.localFiles, IMPORT_FILE_LIMIT);
    return file && { fileName: file.name, source: parseImportFile(file.text) };
  });

  function importServers(servers: Server[]): void {
    serverStore.getState().addServers(servers);
    setImportedServers(servers);
  }

  function renderContent() {
    if (importedServers) return <ImportKeyOffer servers={importedServers} />;
    if (result) {
      return <ImportPreview source={result.source} onImport={importServers} onChooseFile={run} />;
    }
    if (error) {
      return (
        <ErrorState error={error}>
          <Button label={t("serverImport.chooseAnotherFile")} onPress={run} />
        </ErrorState>
      );
    }
    return (
      <EmptyState
        icon={Download}
        title={t("serverImport.start.title")}
        message={t("serverImport.start.message")}
      >
        <Button label={t("serverImport.chooseFile")} isBusy={isRunning} onPress={run} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <NavigationBar title={t("serverImport.title")} subtitle={result?.fileName} />
      {renderContent()}
    </Screen>
  );
}
