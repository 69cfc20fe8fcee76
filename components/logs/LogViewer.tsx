import ScrollText from "lucide-react-native/icons/scroll-text";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ServerErrorState } from "~/components/servers/ServerErrorState";
import { Badge } from "~/components/ui/Badge";
import { Button } from "~/components/ui/Button";
import { CopyButton } from "~/components/ui/CopyButton";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { IconButton } from "~/components/ui/IconButton";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { NOTICE_BUTTON_PROPS } from "~/components/ui/Notice";
import { Spinner } from "~/components/ui/Spinner";
import { useLogNavigation } from "~/hooks/useLogNavigation";
import { useLogStore } from "~/hooks/useLogStore";
import { buildClipboardText, type LogLine } from "~/lib/logs/log-buffer";
import type { LogOptions, LogSource } from "~/lib/logs/log-source";
import type { Server } from "~/lib/servers/server";
import { LogEndedBar } from "./LogEndedBar";
import { LogOptionsBar } from "./LogOptionsBar";
import { LogPane } from "./LogPane";
import { LogSearchBar } from "./LogSearchBar";
import { LogSkeleton } from "./LogSkeleton";

const NO_LINES: LogLine[] = [];

interface LogViewerProps {
  server: Server;
  /** The name of what writes the log. */
  title: string;
  /** Must be memoized. */
  source: LogSource;
}

/** The whole content of a log screen, including its navigation bar. */
export function LogViewer({ server, title, source }: LogViewerProps) {
  const { t } = useTranslation();
  const { lines, options, status, error, loadLines, updateOptions } = useLogStore(source);
  const navigation = useLogNavigation(lines ?? NO_LINES);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isWrapped, setIsWrapped] = useState(true);
  const hasLines = navigation.lines.length > 0;

  function reloadLines(): void {
    navigation.resumeScrolling();
    void loadLines(true);
  }

  function changeOptions(changes: Partial<LogOptions>): void {
    if (changes.isFollowing !== false) navigation.resumeScrolling();
    updateOptions(changes);
  }

  function toggleSearch(): void {
    navigation.changeQuery("");
    setIsSearchOpen(!isSearchOpen);
  }

  function renderContent() {
    if (hasLines) return <LogPane navigation={navigation} isWrapped={isWrapped} />;
    if (error) return <ServerErrorState server={server} error={error} onRetry={reloadLines} />;
    if (lines === null && status !== "following") return <LogSkeleton />;

    const message = t(status === "following" ? "logs.empty.following" : "logs.empty.message");
    return <EmptyState icon={ScrollText} title={t("logs.empty.title")} message={message} />;
  }

  return (
    <>
      <NavigationBar title={title} subtitle={`${t("logs.title")} · ${server.name}`}>
        {status === "loading" && hasLines && <Spinner />}
        {status === "following" && <Badge color="success" label={t("logs.live")} />}
        <IconButton
          variant="plain"
          icon={Search}
          label={t("common.search")}
          onPress={toggleSearch}
        />
        <CopyButton label={t("logs.copy")} getText={() => buildClipboardText(navigation.lines)} />
      </NavigationBar>
      {isSearchOpen ? (
        <LogSearchBar navigation={navigation} onClose={toggleSearch} />
      ) : (
        <LogOptionsBar
          options={options}
          isWrapped={isWrapped}
          onChangeOptions={changeOptions}
          onToggleWrap={() => setIsWrapped(!isWrapped)}
        />
      )}
      {hasLines && error && (
        <View className="px-4 pb-3">
          <ErrorNotice error={error}>
            <Button {...NOTICE_BUTTON_PROPS} label={t("common.retry")} onPress={reloadLines} />
          </ErrorNotice>
        </View>
      )}
      {status === "ended" && <LogEndedBar onRetry={reloadLines} />}
      <View className="flex-1 border-t border-border bg-chrome">{renderContent()}</View>
    </>
  );
}
