import { useTranslation } from "react-i18next";
import { ChoiceRow } from "~/components/ui/ChoiceRow";
import { ListRow } from "~/components/ui/ListRow";
import { SearchableList } from "~/components/ui/SearchableList";
import { formatLogin, type Server } from "~/lib/servers/server";
import { filterServers } from "~/lib/servers/server-list";
import { ServerStatusDot } from "./ServerStatusDot";

interface ServerPickerProps {
  servers: Server[];
  /** With it, each row is a radio button or a checkbox. Without it, each row is a button. */
  selection?: { role: "radio" | "checkbox"; serverIds: (string | null)[] };
  onSelect(server: Server): void;
}

/** A searchable list of servers, for a sheet or a scrolling screen. */
export function ServerPicker({ servers, selection, onSelect }: ServerPickerProps) {
  const { t } = useTranslation();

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
    <SearchableList
      items={servers}
      searchLabel={t("servers.search")}
      filterItems={(items, query) => filterServers(items, query, null)}
      renderRow={renderRow}
    />
  );
}
