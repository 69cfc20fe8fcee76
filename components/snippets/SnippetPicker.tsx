import Zap from "lucide-react-native/icons/zap";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { NewSnippetButton } from "./NewSnippetButton";
import { Headline } from "~/components/ui/Headline";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { TextField } from "~/components/ui/TextField";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useSnippets } from "~/hooks/useSnippets";
import { filterSnippets, type Snippet, summarizeCommand } from "~/lib/snippets/snippet";

const MIN_COUNT_FOR_SEARCH = 8;
/** A sheet is not virtualized, so further snippets are reached through the search field. */
const MAX_ROW_COUNT = 50;

interface SnippetPickerProps {
  onSelect(snippet: Snippet): void;
  onClose(): void;
}

/** The content of the terminal's snippet sheet. */
export function SnippetPicker({ onSelect, onClose }: SnippetPickerProps) {
  const { t } = useTranslation();
  const snippets = useSnippets();
  const [query, setQuery] = useState("");
  const matchingSnippets = filterSnippets(snippets, query);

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
      {snippets.length >= MIN_COUNT_FOR_SEARCH && (
        <TextField
          isLabelHidden
          kind="verbatim"
          label={t("snippets.search")}
          placeholder={t("snippets.search")}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ListCard>
        {matchingSnippets.slice(0, MAX_ROW_COUNT).map((snippet) => (
          <ListRow
            key={snippet.id}
            icon={Zap}
            title={snippet.title}
            subtitle={summarizeCommand(snippet.command)}
            isSubtitleMonospace
            hasChevron={false}
            onPress={() => selectSnippet(snippet)}
          />
        ))}
        {matchingSnippets.length === 0 && <ListRow title={t("common.noResults.title")} disabled />}
        {matchingSnippets.length > MAX_ROW_COUNT && (
          <ListRow title={t("snippets.insert.more")} disabled />
        )}
      </ListCard>
    </>
  );
}
