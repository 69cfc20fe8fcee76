import KeyboardOff from "lucide-react-native/icons/keyboard-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { IconButton } from "~/components/ui/IconButton";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";
import { InsertSnippetButton } from "./InsertSnippetButton";
import { SelectionBar } from "./SelectionBar";
import { TerminalMenuButton } from "./TerminalMenuButton";
import { TerminalSearchBar } from "./TerminalSearchBar";
import type { SessionViewProps } from "./session-view-props";

export interface TerminalHeaderProps extends SessionViewProps {
  title: ReactNode;
  /** The last button. "Hide keyboard" replaces it, because a fourth would cover the title. */
  action: ReactNode;
}

export function TerminalHeader({ session, view, title, action }: TerminalHeaderProps) {
  const { t } = useTranslation();
  const [searchedSessionId, setSearchedSessionId] = useState<string | null>(null);
  const hasSelection = useStore(view.pageStore, (state) => state.hasSelection);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow();
  const isSearching = searchedSessionId === session.id;

  const hideKeyboardButton = (
    <IconButton icon={KeyboardOff} label={t("terminal.hideKeyboard")} onPress={view.hideKeyboard} />
  );

  function renderContent() {
    if (isSearching) {
      return <TerminalSearchBar view={view} onClose={() => setSearchedSessionId(null)} />;
    }
    if (hasSelection) return <SelectionBar view={view} />;
    return (
      <>
        <View className="flex-1 overflow-hidden">{title}</View>
        <InsertSnippetButton view={view} />
        <TerminalMenuButton
          session={session}
          view={view}
          onSearch={() => setSearchedSessionId(session.id)}
        />
        {isKeyboardVisible ? hideKeyboardButton : action}
      </>
    );
  }

  // In a short window, the keyboard leaves no room for the header.
  if (isKeyboardVisible && isShortWindow && !isSearching && !hasSelection) {
    return <View className="absolute right-2.5 top-1 z-10">{hideKeyboardButton}</View>;
  }
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 border-b border-border pr-2.5">
      {renderContent()}
    </View>
  );
}
