import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "~/components/ui/Button";
import { Notice } from "~/components/ui/Notice";
import { useErrorText } from "~/hooks/useErrorText";
import type { FileEditor } from "~/stores/files/file-editor";

/** Says why the last save or reload failed, or why the file is read-only. */
export function FileNotice({ editor }: { editor: FileEditor }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const error = useStore(editor.store, (state) => state.error);
  const isReadOnly = useStore(editor.store, ({ file }) => file?.isValidUtf8 === false);
  if (!error && !isReadOnly) return null;

  return (
    <View className="px-4 pb-3">
      {error ? (
        <Notice tone="error" {...getErrorText(error)}>
          <Button
            variant="link"
            size="small"
            className="-mb-3 -ml-3.5 self-start"
            label={t("common.hide")}
            onPress={editor.dismissError}
          />
        </Notice>
      ) : (
        <Notice
          tone="warning"
          icon={Lock}
          title={t("editor.readOnly.title")}
          message={t("editor.readOnly.message")}
        />
      )}
    </View>
  );
}
