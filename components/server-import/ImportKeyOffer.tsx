import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeySelectionRow } from "~/components/keys/KeySelectionRow";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { BottomActions } from "~/components/ui/BottomActions";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { Chip } from "~/components/ui/Chip";
import { Notice } from "~/components/ui/Notice";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { Section } from "~/components/ui/Section";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";
import { toggleItems } from "~/lib/toggle-items";

/** The last step of an import. No server is preselected, so a file never decides where a key is used. */
export function ImportKeyOffer({ servers }: { servers: Server[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { keyLoginActions } = useServices();
  const { runAction } = useOverlays();
  const [keyId, setKeyId] = useState<string | null>(null);
  const [serverIds, setServerIds] = useState<string[]>([]);
  const areAllSelected = serverIds.length === servers.length;
  const returnToDashboard = () => router.dismissTo("/");
  const toggleServers = (ids: string[]) => setServerIds([...toggleItems(serverIds, ids)]);

  function assignKey(selectedKeyId: string): void {
    keyLoginActions.assignKey(serverIds, selectedKeyId);
    returnToDashboard();
  }

  return (
    <>
      <ScrollContent>
        <Notice
          tone="success"
          title={t("serverImport.done", { count: servers.length })}
          message={t("serverImport.doneMessage")}
        />
        <Card>
          <KeySelectionRow keyId={keyId} onChange={setKeyId} />
        </Card>
        {keyId !== null && (
          <Section
            title={t("serverImport.useKeyFor")}
            trailing={
              <Chip
                role="checkbox"
                label={t("common.all")}
                isSelected={areAllSelected}
                onPress={() => toggleServers(servers.map(({ id }) => id))}
              />
            }
          >
            <ServerPicker
              servers={servers}
              selection={{ role: "checkbox", serverIds }}
              onSelect={({ id }) => toggleServers([id])}
            />
          </Section>
        )}
      </ScrollContent>
      <BottomActions>
        {keyId !== null && (
          <Button
            label={t("serverImport.assignKey", { count: serverIds.length })}
            isDisabled={serverIds.length === 0}
            onPress={() => runAction(() => assignKey(keyId))}
          />
        )}
        <Button variant="outline" label={t("keys.notNow")} onPress={returnToDashboard} />
      </BottomActions>
    </>
  );
}
