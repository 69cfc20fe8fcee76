import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/ui/Screen";
import { useSnippet } from "~/hooks/useSnippets";
import { DEFAULT_SNIPPET_SETTINGS } from "~/lib/snippets/snippet";
import { SnippetForm } from "./SnippetForm";

/** An empty form, or a copy of the snippet that the parameter `sourceId` names. */
export function NewSnippetScreen() {
  const { t } = useTranslation();
  const source = useSnippet(useLocalSearchParams<{ sourceId?: string }>().sourceId);
  const copy = source && { ...source, title: t("common.copyName", { name: source.title }) };

  return (
    <Screen>
      <SnippetForm initialValues={copy ?? DEFAULT_SNIPPET_SETTINGS} />
    </Screen>
  );
}
