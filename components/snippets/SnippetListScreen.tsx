import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ContentColumn } from "~/components/ui/ContentColumn";
import { IconButton } from "~/components/ui/IconButton";
import { NoResultsState } from "~/components/ui/NoResultsState";
import { Screen } from "~/components/ui/Screen";
import { SearchField } from "~/components/ui/SearchField";
import { TitleBar } from "~/components/ui/TitleBar";
import { VirtualListCard } from "~/components/ui/VirtualListCard";
import { useSnippets } from "~/hooks/useSnippets";
import { filterSnippets } from "~/lib/snippets/snippet";
import { listOfferedTemplates } from "~/lib/snippets/templates";
import { NewSnippetButton } from "./NewSnippetButton";
import { SnippetNotices } from "./SnippetNotices";
import { SnippetRow } from "./SnippetRow";
import { TemplateOffer } from "./TemplateOffer";

export function SnippetListScreen() {
  const { t } = useTranslation();
  const snippets = useSnippets();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const closeSearch = () => setQuery(null);

  function renderContent() {
    const templates = listOfferedTemplates(snippets);
    if (!query && templates.length > 0) {
      return <TemplateOffer snippets={snippets} templates={templates} />;
    }

    const matchingSnippets = filterSnippets(snippets, query ?? "");
    if (matchingSnippets.length === 0) return <NoResultsState onClear={closeSearch} />;
    return (
      <VirtualListCard
        items={matchingSnippets}
        renderRow={(snippet) => <SnippetRow snippet={snippet} />}
      />
    );
  }

  return (
    <Screen>
      <ContentColumn>
        <TitleBar title={t("tabs.snippets")}>
          {snippets.length > 0 && (
            <IconButton
              icon={Search}
              label={t("common.search")}
              onPress={query === null ? () => setQuery("") : closeSearch}
            />
          )}
          <NewSnippetButton isIconOnly />
        </TitleBar>
        {query !== null && (
          <SearchField
            className="px-4 pb-3"
            label={t("snippets.search")}
            value={query}
            onChangeText={setQuery}
            onClose={closeSearch}
          />
        )}
      </ContentColumn>
      <SnippetNotices />
      {renderContent()}
    </Screen>
  );
}
