import Search from "lucide-react-native/icons/search";
import TextWrap from "lucide-react-native/icons/text-wrap";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LogPane } from "~/components/logs/LogPane";
import { LogSearchBar } from "~/components/logs/LogSearchBar";
import { Chip } from "~/components/ui/Chip";
import { IconButton } from "~/components/ui/IconButton";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { useLogNavigation } from "~/hooks/useLogNavigation";
import { useServer } from "~/hooks/useServers";
import { useTruncationMarker } from "~/hooks/useTruncationMarker";
import { buildOutputLines } from "~/lib/snippets/output-text";
import type { RunOutput } from "~/lib/snippets/run-output";
import { CopyOutputButton } from "./CopyOutputButton";

interface OutputViewerProps {
  serverId: string;
  snippetTitle: string;
  output: RunOutput;
}

/** One server's whole output, with the log viewer's search and scrolling. */
export function OutputViewer({ serverId, snippetTitle, output }: OutputViewerProps) {
  const { t } = useTranslation();
  const serverName = useServer(serverId)?.name ?? "";
  const deferredOutput = useDeferredValue(output);
  const marker = useTruncationMarker(deferredOutput);
  const lines = useMemo(() => buildOutputLines(deferredOutput, marker), [deferredOutput, marker]);
  const navigation = useLogNavigation(lines);
  const [isWrapped, setIsWrapped] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function closeSearch(): void {
    navigation.changeQuery("");
    setIsSearchOpen(false);
  }

  return (
    <>
      <NavigationBar title={serverName} subtitle={snippetTitle}>
        <IconButton
          variant="plain"
          icon={Search}
          label={t("common.search")}
          onPress={isSearchOpen ? closeSearch : () => setIsSearchOpen(true)}
        />
        <CopyOutputButton output={output} serverName={serverName} />
      </NavigationBar>
      {isSearchOpen ? (
        <LogSearchBar navigation={navigation} onClose={closeSearch} />
      ) : (
        <View className="flex-row px-4 pb-2">
          <Chip
            role="checkbox"
            icon={TextWrap}
            label={t("logs.wrap")}
            isSelected={isWrapped}
            onPress={() => setIsWrapped(!isWrapped)}
          />
        </View>
      )}
      <View className="flex-1 border-t border-border bg-chrome">
        <LogPane navigation={navigation} isWrapped={isWrapped} />
      </View>
    </>
  );
}
