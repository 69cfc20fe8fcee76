import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BottomActions } from "~/components/ui/BottomActions";
import { Button } from "~/components/ui/Button";
import { Notice } from "~/components/ui/Notice";
import { VirtualListCard } from "~/components/ui/VirtualListCard";
import { useOverlays } from "~/hooks/useOverlays";
import { useServers } from "~/hooks/useServers";
import { useSettings } from "~/hooks/useSettings";
import type { ImportSource } from "~/lib/server-import/import-source";
import { listNewServers, planImport } from "~/lib/server-import/plan-import";
import type { Server } from "~/lib/servers/server";
import { DefaultUsernameRow } from "./DefaultUsernameRow";
import { ImportCounts } from "./ImportCounts";
import { ImportEntryRow } from "./ImportEntryRow";

const MAX_OPTIONS_TEXT_LENGTH = 1000;

interface ImportPreviewProps {
  source: ImportSource;
  onImport(servers: Server[]): void;
  onChooseFile(): void;
}

export function ImportPreview({ source, onImport, onChooseFile }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { runAction } = useOverlays();
  const savedServers = useServers();
  const pollSec = useSettings().settings.defaultPollSec;
  const [username, setUsername] = useState("");
  const { candidates, ignoredOptions } = source;

  const entries = useMemo(
    () => planImport(candidates, savedServers, { pollSec, username }),
    [candidates, pollSec, savedServers, username]
  );
  const newServers = listNewServers(entries);
  const namesById = new Map([...savedServers, ...newServers].map(({ id, name }) => [id, name]));

  const header = (
    <View className="gap-3 pb-3">
      <ImportCounts entries={entries} />
      {ignoredOptions.length > 0 && (
        <Notice
          tone="info"
          title={t("serverImport.ignoredOptions")}
          message={ignoredOptions.join(", ").slice(0, MAX_OPTIONS_TEXT_LENGTH)}
        />
      )}
      {candidates.some(({ fields }) => fields.username === undefined) && (
        <DefaultUsernameRow username={username} onChange={setUsername} />
      )}
    </View>
  );

  return (
    <>
      <VirtualListCard
        items={entries}
        header={header}
        renderRow={(entry) => <ImportEntryRow entry={entry} serverNamesById={namesById} />}
      />
      <BottomActions>
        {newServers.length > 0 ? (
          <Button
            label={t("serverImport.confirm", { count: newServers.length })}
            onPress={() => runAction(() => onImport(newServers))}
          />
        ) : (
          <Button
            variant="outline"
            label={t("serverImport.chooseAnotherFile")}
            onPress={onChooseFile}
          />
        )}
      </BottomActions>
    </>
  );
}
