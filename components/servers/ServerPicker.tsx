import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ServerStatusDot } from "./ServerStatusDot";
import { ChoiceRow } from "~/components/ui/ChoiceRow";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { Text } from "~/components/ui/Text";
import { TextField } from "~/components/ui/TextField";
import { formatLogin, type Server } from "~/lib/servers/server";
import { filterServers } from "~/lib/servers/server-list";

const MIN_COUNT_FOR_SEARCH = 8;
/** The list is not virtualized, so further servers are reached through the search field. */
const MAX_ROW_COUNT = 50;

interface ServerPickerProps {
  servers: Server[];
  /** With it, each row is a radio button or a checkbox. Without it, each row is a button. */
  selection?: { role: "radio" | "checkbox"; serverIds: (string | null)[] };
  onSelect(server: Server): void;
}

/** A searchable list of servers, for a sheet or a scrolling screen. */
export function ServerPicker({ servers, selection, onSelect }: ServerPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matchingServers = filterServers(servers, query, null);
  const hiddenCount = matchingServers.length - MAX_ROW_COUNT;

  function renderRow(server: Server) {
    const rowProps = {
      title: server.name,
      subtitle: formatLogin(server),
      isSubtitleMonospace: true,
      leading: <ServerStatusDot server={server} />,
      onPress: () => onSelect(server),
    };
    if (!selection) return <ListRow key={server.id} {...rowProps} />;
    return (
      <ChoiceRow
        key={server.id}
        {...rowProps}
        role={selection.role}
        isSelected={selection.serverIds.includes(server.id)}
      />
    );
  }

  return (
    <View className="gap-3">
      {servers.length >= MIN_COUNT_FOR_SEARCH && (
        <TextField
          isLabelHidden
          kind="verbatim"
          label={t("servers.search")}
          placeholder={t("servers.search")}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matchingServers.length > 0 ? (
        <ListCard>{matchingServers.slice(0, MAX_ROW_COUNT).map(renderRow)}</ListCard>
      ) : (
        <Text variant="secondary" className="py-4 text-center">
          {t("common.noResults.title")}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text variant="secondary" className="text-center">
          {t("servers.moreInSearch", { hiddenCount })}
        </Text>
      )}
    </View>
  );
}
