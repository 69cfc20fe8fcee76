import { useRouter } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import ServerIcon from "lucide-react-native/icons/server";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { useCopyText } from "~/hooks/useCopyText";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { formatPublicKeyLine, keyNameField, type SshKey } from "~/lib/keys/ssh-key";
import { getValidationMessage } from "~/lib/validation/fields";

export function KeyActionList({ sshKey }: { sshKey: SshKey }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { adapters, keyActions, keyStore } = useServices();
  const { confirmAction, requestText, runAction } = useOverlays();
  const copyText = useCopyText();
  const publicKeyLine = formatPublicKeyLine(sshKey);

  function sharePublicKey(): Promise<void> {
    return adapters.localFiles.shareTextFile(`${sshKey.name}.pub`, `${publicKeyLine}\n`);
  }

  function renameKey(): void {
    requestText({
      title: t("keys.rename"),
      label: t("keys.name"),
      submitLabel: t("common.save"),
      initialValue: sshKey.name,
      kind: "verbatim",
      validate: (name) => getValidationMessage(keyNameField, name),
      onSubmit: (name) => keyStore.getState().renameKey(sshKey.id, name.trim()),
    });
  }

  async function deleteKey(): Promise<void> {
    keyActions.assertKeyIsUnused(sshKey.id);
    const isConfirmed = await confirmAction({
      icon: Trash,
      title: t("servers.delete.title", { name: sshKey.name }),
      message: t("keys.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await keyActions.deleteKey(sshKey.id);
    router.back();
  }

  return (
    <ListCard>
      <ListRow
        icon={ServerIcon}
        title={t("keys.install.title")}
        onPress={() => router.navigate(`/keys/${sshKey.id}/install`)}
      />
      <ListRow
        hasChevron={false}
        icon={Copy}
        title={t("keys.copy")}
        onPress={() => copyText(publicKeyLine)}
      />
      <ListRow icon={Share} title={t("keys.share")} onPress={() => runAction(sharePublicKey)} />
      <ListRow icon={Pencil} title={t("keys.rename")} onPress={renameKey} />
      <ListRow
        isDestructive
        hasChevron={false}
        icon={Trash}
        title={t("keys.delete.action")}
        onPress={() => runAction(deleteKey)}
      />
    </ListCard>
  );
}
