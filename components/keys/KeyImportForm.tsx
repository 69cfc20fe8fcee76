import FileKey from "lucide-react-native/icons/file-key";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { TextField } from "~/components/ui/TextField";
import { SheetActions } from "~/components/ui/overlays/SheetActions";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useServices } from "~/hooks/useServices";
import { MAX_KEY_TEXT_LENGTH } from "~/lib/keys/key-text";
import { MAX_KEY_NAME_LENGTH, type SshKey } from "~/lib/keys/ssh-key";
import { pickTextFile } from "~/lib/local-files/pick-text-file";

const KEY_FILE_LIMIT = { maxBytes: MAX_KEY_TEXT_LENGTH, errorCode: "keyUnrecognized" } as const;

interface KeyImportFormProps {
  onImported(sshKey: SshKey): void;
  onClose(): void;
}

export function KeyImportForm({ onImported, onClose }: KeyImportFormProps) {
  const { t } = useTranslation();
  const { adapters, keyActions } = useServices();
  const [name, setName] = useState("");
  const [pastedText, setPastedText] = useState("");

  const { run, isRunning, error } = useAsyncAction(async (origin: "file" | "paste") => {
    const source =
      origin === "file"
        ? await pickTextFile(adapters.localFiles, KEY_FILE_LIMIT)
        : { name: "", text: pastedText };
    if (!source) return;

    const sshKey = await keyActions.importKey(source.text, name.trim() || source.name);
    onClose();
    onImported(sshKey);
  });

  return (
    <>
      <SheetTitle title={t("keys.import.title")} subtitle={t("keys.import.message")} />
      <TextField
        kind="verbatim"
        label={t("keys.name")}
        placeholder={t("common.optional")}
        maxLength={MAX_KEY_NAME_LENGTH}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
      />
      <Button
        variant="outline"
        icon={FileKey}
        label={t("serverImport.chooseFile")}
        isDisabled={isRunning}
        onPress={() => run("file")}
      />
      <TextField
        multiline
        kind="code"
        label={t("keys.import.pasteLabel")}
        placeholder="-----BEGIN …"
        inputClassName="h-24 text-[12px]"
        value={pastedText}
        onChangeText={setPastedText}
      />
      {error && <ErrorNotice error={error} />}
      <SheetActions onCancel={onClose}>
        <Button
          label={t("keys.import.action")}
          isBusy={isRunning}
          isDisabled={!isRunning && pastedText.trim() === ""}
          onPress={() => run("paste")}
        />
      </SheetActions>
    </>
  );
}
