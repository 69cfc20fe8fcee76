import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { CATEGORY_STYLES } from "~/components/snippet-run/category-styles";
import { ListRow } from "~/components/ui/ListRow";
import { Text } from "~/components/ui/Text";
import { useServer } from "~/hooks/useServers";
import { useServices } from "~/hooks/useServices";
import { useLiveSnapshot } from "~/hooks/useSnippets";
import { describeRun } from "~/lib/snippets/describe-run";
import { getRunCategory, type SnippetRun } from "~/lib/snippets/snippet-run";

export function HistoryRow({ storedRun }: { storedRun: SnippetRun }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatShortDate } = useServices().dateFormatter;
  const run = useLiveSnapshot(storedRun.id)?.run ?? storedRun;
  const serverCount = run.results.length;
  const onlyServer = useServer(serverCount === 1 ? run.results[0]?.serverId : null);
  const { icon, color } = CATEGORY_STYLES[getRunCategory(run)];

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={onlyServer?.name ?? t("snippets.serverCount", { count: serverCount })}
      subtitle={describeRun(run, t)}
      trailing={<Text variant="caption">{formatShortDate(Date.parse(run.startedAt))}</Text>}
      onPress={() => router.navigate(`/snippets/${run.snippetId}/runs/${run.id}`)}
    />
  );
}
