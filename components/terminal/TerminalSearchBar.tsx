import { useIsFocused } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "~/components/ui/IconButton";
import { SearchField } from "~/components/ui/SearchField";
import { Text } from "~/components/ui/Text";
import { useBackButton } from "~/hooks/useBackButton";
import type { SearchDirection } from "~/lib/terminal/page-messages";
import type { TerminalView } from "~/stores/terminal-view";

const STEP_BUTTONS = [
  { direction: "older", icon: ChevronUp },
  { direction: "newer", icon: ChevronDown },
] as const;

/** Searches the scrollback, starting at the newest line. */
export function TerminalSearchBar({ view, onClose }: { view: TerminalView; onClose(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const { matchIndex, matchCount } = useStore(view.pageStore);
  const findMatch = (direction: SearchDirection) =>
    view.postMessage({ type: "search", query, direction });

  useBackButton(onClose, useIsFocused());
  useEffect(() => {
    view.postMessage({ type: "search", query, direction: "older" });
    return () => view.postMessage({ type: "search", query: "", direction: "older" });
  }, [query, view]);

  const matchControls = (
    <>
      <Text
        variant="monoCaption"
        aria-live="polite"
        color={matchCount === 0 ? "destructive" : undefined}
      >
        {`${matchIndex + 1}/${matchCount}`}
      </Text>
      {STEP_BUTTONS.map(({ direction, icon }) => (
        <IconButton
          key={direction}
          variant="plain"
          icon={icon}
          label={t(`terminal.search.${direction}`)}
          isDisabled={matchCount === 0}
          onPress={() => findMatch(direction)}
        />
      ))}
    </>
  );

  return (
    <View className="flex-1 pl-2.5">
      <SearchField
        label={t("terminal.search.label")}
        value={query}
        onChangeText={setQuery}
        onClose={onClose}
        trailing={query === "" ? undefined : matchControls}
      />
    </View>
  );
}
