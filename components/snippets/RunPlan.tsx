import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ServerStatusDot } from "~/components/servers/ServerStatusDot";
import { CodeBlock } from "~/components/ui/CodeBlock";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/Section";
import { Text } from "~/components/ui/Text";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";
import { formatLogin, type Server } from "~/lib/servers/server";
import type { Snippet } from "~/lib/snippets/snippet";

/** More servers are listed by name only, in one text. */
const MAX_ROW_COUNT = 5;

/** The exact command and every server, for the confirmation of a run. */
export function RunPlan({ snippet, servers }: { snippet: Snippet; servers: Server[] }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  function renderRow(server: Server) {
    return (
      <ListRow
        key={server.id}
        title={server.name}
        subtitle={formatLogin(server)}
        isSubtitleMonospace
        leading={<ServerStatusDot server={server} />}
      />
    );
  }

  return (
    <>
      <CodeBlock text={snippet.command} />
      <Section title={t("snippets.serverCount", { count: servers.length })}>
        <ListCard>
          {servers.length <= MAX_ROW_COUNT ? (
            servers.map(renderRow)
          ) : (
            <ScrollView
              nestedScrollEnabled
              persistentScrollbar
              indicatorStyle="white"
              className={isShortWindow ? "max-h-[86px]" : "max-h-48"}
            >
              <Text className="px-4 py-3">{servers.map(({ name }) => name).join(", ")}</Text>
            </ScrollView>
          )}
        </ListCard>
      </Section>
    </>
  );
}
