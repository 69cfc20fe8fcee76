import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { Section } from "~/components/ui/Section";
import { Text } from "~/components/ui/Text";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { useActiveRunId } from "~/hooks/useSnippets";
import type { Snippet } from "~/lib/snippets/snippet";

export function HistoryHeader({ snippet, isEmpty }: { snippet: Snippet; isEmpty: boolean }) {
  const { t } = useTranslation();
  const { snippetActions } = useServices();
  const { confirmAction, runAction } = useOverlays();
  const isRunning = useActiveRunId(snippet.id) !== undefined;

  async function confirmAndClearHistory(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: Trash,
      title: t("snippets.history.clearTitle", { title: snippet.title }),
      message: t("snippets.history.clearMessage"),
      confirmLabel: t("snippets.history.clearAction"),
      isDestructive: true,
    });
    if (isConfirmed) snippetActions.clearHistory(snippet.id);
  }

  if (isEmpty) {
    return (
      <View className="pt-3.5">
        <Section title={t("snippets.history.title")}>
          <Card className="px-6 py-7">
            <Text variant="secondary" className="text-center">
              {t("snippets.history.empty")}
            </Text>
          </Card>
        </Section>
      </View>
    );
  }

  return (
    <Section
      title={t("snippets.history.title")}
      trailing={
        <Button
          variant="link"
          size="small"
          className="-mr-3.5"
          label={t("snippets.history.clear")}
          isDisabled={isRunning}
          onPress={() => runAction(confirmAndClearHistory)}
        />
      }
    />
  );
}
