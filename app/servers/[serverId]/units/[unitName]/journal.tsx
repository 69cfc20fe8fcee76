import { useLocalSearchParams } from "expo-router";
import { ServerScreen } from "~/components/servers/ServerScreen";
import { UnitJournal } from "~/components/systemd/UnitJournal";

export default function UnitJournalRoute() {
  const { unitName, usesSudo } = useLocalSearchParams<{ unitName: string; usesSudo: string }>();
  return (
    <ServerScreen>
      {(server) => (
        <UnitJournal server={server} unitName={unitName} usesSudo={usesSudo === "true"} />
      )}
    </ServerScreen>
  );
}
