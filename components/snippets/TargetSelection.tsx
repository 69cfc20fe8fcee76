import Play from "lucide-react-native/icons/play";
import ServerIcon from "lucide-react-native/icons/server";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { AddServerButton } from "~/components/servers/AddServerButton";
import { ServerPicker } from "~/components/servers/ServerPicker";
import { BottomActions } from "~/components/ui/BottomActions";
import { Button } from "~/components/ui/Button";
import { Chip } from "~/components/ui/Chip";
import { ChipRow } from "~/components/ui/ChipRow";
import { EmptyState } from "~/components/ui/EmptyState";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { useServers } from "~/hooks/useServers";
import { filterServers, listTags } from "~/lib/servers/server-list";
import type { Snippet } from "~/lib/snippets/snippet";
import { toggleItems } from "~/lib/toggle-items";
import { useRunLauncher } from "./useRunLauncher";

/** Picks the servers of one run, singly or by tag. */
export function TargetSelection({ snippet }: { snippet: Snippet }) {
  const { t } = useTranslation();
  const servers = useServers();
  const { runOnServers } = useRunLauncher(snippet, "replace");
  const allIds = servers.map(({ id }) => id);
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(allIds.filter((id) => allIds.length === 1 || id === snippet.defaultServerId))
  );
  const targetIds = allIds.filter((id) => selectedIds.has(id));
  const navigationBar = (
    <NavigationBar title={t("snippets.targets.title")} subtitle={snippet.title} />
  );

  function renderChip(label: string, serverIds: string[]) {
    return (
      <Chip
        key={label}
        role="checkbox"
        label={label}
        isSelected={serverIds.every((id) => selectedIds.has(id))}
        onPress={() => setSelectedIds(toggleItems(selectedIds, serverIds))}
      />
    );
  }

  function renderTagChip(tag: string) {
    const serverIds = filterServers(servers, "", tag).map(({ id }) => id);
    return renderChip(tag, serverIds);
  }

  if (servers.length === 0) {
    return (
      <>
        {navigationBar}
        <EmptyState
          icon={ServerIcon}
          title={t("dashboard.empty.title")}
          message={t("snippets.targets.noServers")}
        >
          <AddServerButton />
        </EmptyState>
      </>
    );
  }

  return (
    <>
      {navigationBar}
      <View className="w-full max-w-[672px] flex-row self-center pb-2">
        <ChipRow>
          {renderChip(t("common.all"), allIds)}
          {listTags(servers).map(renderTagChip)}
        </ChipRow>
      </View>
      <ScrollContent>
        <ServerPicker
          servers={servers}
          selection={{ role: "checkbox", serverIds: targetIds }}
          onSelect={({ id }) => setSelectedIds(toggleItems(selectedIds, [id]))}
        />
      </ScrollContent>
      <KeyboardStickyView>
        <View className="bg-background">
          <BottomActions>
            <Button
              icon={Play}
              label={
                targetIds.length > 0
                  ? t("snippets.targets.run", { count: targetIds.length })
                  : t("snippets.confirm.action")
              }
              isDisabled={targetIds.length === 0}
              onPress={() => runOnServers(targetIds)}
            />
          </BottomActions>
        </View>
      </KeyboardStickyView>
    </>
  );
}
