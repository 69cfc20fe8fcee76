import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useTranslation } from "react-i18next";
import { CodeBlock } from "~/components/ui/CodeBlock";
import { useCopyText } from "~/hooks/useCopyText";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { useSettings } from "~/hooks/useSettings";
import { buildPastePreview } from "~/lib/terminal/paste-text";
import type { TerminalView } from "~/stores/terminal/terminal-view";
import { getPageHtml } from "~/webview/generated/terminal";

/** The WebView that runs xterm.js. */
export function TerminalPage({ view }: { view: TerminalView }) {
  const { t } = useTranslation();
  const { confirmAction, runAction } = useOverlays();
  const { updateSettings } = useSettings();
  const { WebView } = useServices().adapters;
  const { setWebView, handleMessage, showKeyboard } = view;
  const copyText = useCopyText();
  const saveFontSize = (fontSize: number) => runAction(() => updateSettings({ fontSize }));

  async function confirmPaste(text: string): Promise<boolean> {
    const isConfirmed = await confirmAction({
      icon: ClipboardPaste,
      title: t("terminal.paste.title"),
      message: t("terminal.paste.message"),
      content: <CodeBlock text={buildPastePreview(text)} />,
      confirmLabel: t("terminal.keys.Paste"),
    });
    showKeyboard();
    return isConfirmed;
  }

  return (
    <WebView
      ref={setWebView}
      html={getPageHtml()}
      accessibilityLabel={t("tabs.terminal")}
      onMessage={(json) => handleMessage(json, { confirmPaste, copyText, saveFontSize })}
    />
  );
}
