import { View } from "react-native";
import { KeyboardSafeView } from "~/components/ui/KeyboardSafeView";
import { useTerminalView } from "~/hooks/useTerminalView";
import { ExtraKeysBar } from "./ExtraKeysBar";
import { SessionBanner } from "./SessionBanner";
import { SessionPlaceholder } from "./SessionPlaceholder";
import { TerminalHeader, type TerminalHeaderProps } from "./TerminalHeader";
import { TerminalPage } from "./TerminalPage";

/** A session's header, screen and extra keys. It keeps its page when `session` changes. */
export function TerminalPane({ session, ...headerProps }: Omit<TerminalHeaderProps, "view">) {
  const view = useTerminalView(session);

  return (
    <KeyboardSafeView className="bg-card">
      <View className="flex-1 bg-background">
        <TerminalHeader {...headerProps} session={session} view={view} />
        <SessionBanner session={session} />
        <View className="flex-1">
          <TerminalPage view={view} />
          <SessionPlaceholder session={session} view={view} />
        </View>
      </View>
      <ExtraKeysBar session={session} view={view} />
    </KeyboardSafeView>
  );
}
