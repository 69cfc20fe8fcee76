import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { Headline } from "~/components/ui/Headline";
import { ListRow } from "~/components/ui/ListRow";
import { SearchableList } from "~/components/ui/SearchableList";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useSnippets } from "~/hooks/useSnippets";
import { filterSnippets, type Snippet, summarizeCommand } from "~/lib/snippets/snippet";
import { NewSnippetButton } from "./NewSnippetButton";

interface SnippetPickerProps {
  onSelect(snippet: Snippet): void;
  onClose(): void;
}

/** The content of the terminal's snippet sheet. */
export function SnippetPicker({ onSelect, onClose }: SnippetPickerProps) {
  const { t } = useTranslation();
  const snippets = useSnippets();

  function selectSnippet(snippet: Snippet): void {
    onClose();
    onSelect(snippet);
  }

  if (snippets.length === 0) {
    return (
      <>
        <Headline
          icon={Zap}
          title={t("snippets.empty.title")}
          message={t("snippets.empty.message")}
        />
        <NewSnippetButton onNavigate={onClose} />
      </>
    );
  }

  return (
    <>
      <SheetTitle title={t("snippets.insert.title")} subtitle={t("snippets.insert.message")} />
      <SearchableList
        items={snippets}
        searchLabel={t("snippets.search")}
        filterItems={filterSnippets}
        renderRow={(snippet) => (
          <ListRow
            key={snippet.id}
            icon={Zap}
            title={snippet.title}
            subtitle={summarizeCommand(snippet.command)}
            isSubtitleMonospace
            hasChevron={false}
            onPress={() => selectSnippet(snippet)}
          />
        )}
      />
    </>
  );
}
