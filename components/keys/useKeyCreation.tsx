import FileKey from "lucide-react-native/icons/file-key";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { APP_NAME } from "~/components/root/AppIdentity";
import { type MenuItem, useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { keyNameField, type SshKey } from "~/lib/keys/ssh-key";
import { getValidationMessage } from "~/lib/validation/fields";
import { KeyImportForm } from "./KeyImportForm";

/** Returns the two ways to add a key. Each opens a sheet, so the current screen keeps its state. */
export function useKeyCreation(onAdded: (sshKey: SshKey) => void) {
  const { t } = useTranslation();
  const { keyActions } = useServices();
  const { requestText, showSheet } = useOverlays();

  const generateAction: MenuItem = {
    icon: Sparkles,
    label: t("keys.generate.title"),
    onPress: () =>
      requestText({
        title: t("keys.generate.title"),
        label: t("keys.name"),
        hint: t("keys.generate.hint"),
        submitLabel: t("keys.generate.action"),
        initialValue: APP_NAME,
        kind: "verbatim",
        validate: (name) => getValidationMessage(keyNameField, name),
        onSubmit: async (name) => onAdded(await keyActions.generateKey(name.trim())),
      }),
  };

  const importAction: MenuItem = {
    icon: FileKey,
    label: t("keys.import.title"),
    onPress: () =>
      showSheet((closeSheet) => <KeyImportForm onImported={onAdded} onClose={closeSheet} />),
  };

  return { generateAction, importAction };
}
