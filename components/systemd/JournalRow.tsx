import { useNavigation, useRouter } from "expo-router";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useTranslation } from "react-i18next";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { Spinner } from "~/components/ui/Spinner";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { getUnitRoute } from "~/lib/health/routes";

/** Opens a unit's journal, with sudo if the account cannot read the system journal. */
export function JournalRow({ serverId, unitName }: { serverId: string; unitName: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const { systemdClient } = useServices();
  const { runAction } = useOverlays();

  async function openJournal(): Promise<void> {
    const usesSudo = !(await systemdClient.canReadJournal(serverId));
    if (navigation.isFocused()) {
      router.push(`${getUnitRoute(serverId, unitName)}/journal?usesSudo=${usesSudo}`);
    }
  }

  const { isRunning, run } = useAsyncAction(() => runAction(openJournal));
  return (
    <ListCard>
      <ListRow
        icon={ScrollText}
        title={t("logs.title")}
        trailing={isRunning && <Spinner />}
        hasChevron={!isRunning}
        onPress={run}
      />
    </ListCard>
  );
}
