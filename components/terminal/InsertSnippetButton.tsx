import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { SnippetPicker } from "~/components/snippets/SnippetPicker";
import { IconButton } from "~/components/ui/IconButton";
import { useOverlays } from "~/hooks/useOverlays";
import type { Snippet } from "~/lib/snippets/snippet";
import { buildTerminalText } from "~/lib/snippets/terminal-text";
import type { TerminalView } from "~/stores/terminal/terminal-view";

export function InsertSnippetButton({ view }: { view: TerminalView }) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();

  function insertSnippet(snippet: Snippet): void {
    view.pasteText(buildTerminalText(snippet));
    view.showKeyboard();
  }

  function showSnippetPicker(): void {
    showSheet((closeSheet) => <SnippetPicker onSelect={insertSnippet} onClose={closeSheet} />);
  }

  return <IconButton icon={Zap} label={t("snippets.insert.title")} onPress={showSnippetPicker} />;
}
