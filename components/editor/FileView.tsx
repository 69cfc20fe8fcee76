import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { TransferCard } from "~/components/transfers/TransferCard";
import { KeyboardSafeView } from "~/components/ui/KeyboardSafeView";
import { useEditorView } from "~/hooks/useEditorView";
import { useServices } from "~/hooks/useServices";
import { getBaseName } from "~/lib/files/remote-path";
import type { FileEditor } from "~/stores/files/file-editor";
import type { FilePresentation } from "~/stores/files/open-file-store";
import { getPageHtml } from "~/webview/generated/editor";
import { EditorKeysBar } from "./EditorKeysBar";
import { EditorSearchBar } from "./EditorSearchBar";
import { FileFallback } from "./FileFallback";
import { FileHeader } from "./FileHeader";
import { FileNotice } from "./FileNotice";

/** The viewer and editor of one file. Its `key` must be `editor.id`. */
export function FileView({
  editor,
  presentation,
}: {
  editor: FileEditor;
  presentation: FilePresentation;
}) {
  const { WebView } = useServices().adapters;
  const view = useEditorView(editor);
  const { setWebView, handleMessage } = view;
  const isLoaded = useStore(editor.store, ({ file }) => file !== null);
  const isEditing = useStore(editor.store, (state) => state.isEditing);
  const [isSearching, setIsSearching] = useState(false);
  const startSearch = () => setIsSearching(true);

  return (
    <>
      <FileHeader editor={editor} presentation={presentation} onSearch={startSearch} />
      {isSearching && <EditorSearchBar view={view} onClose={() => setIsSearching(false)} />}
      {isLoaded ? (
        <>
          <FileNotice editor={editor} />
          <KeyboardSafeView className={isEditing ? "bg-chrome" : undefined}>
            <View className="flex-1 border-t border-border">
              <WebView
                ref={setWebView}
                html={getPageHtml()}
                accessibilityLabel={getBaseName(editor.path)}
                onMessage={handleMessage}
              />
            </View>
            {isEditing && <EditorKeysBar view={view} onSearch={startSearch} />}
          </KeyboardSafeView>
        </>
      ) : (
        <FileFallback editor={editor} />
      )}
      {presentation === "screen" && !isEditing && <TransferCard />}
    </>
  );
}
