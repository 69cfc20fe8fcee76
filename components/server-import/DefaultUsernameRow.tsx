import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/Card";
import { ListRow } from "~/components/ui/ListRow";
import { useOverlays } from "~/hooks/useOverlays";

interface DefaultUsernameRowProps {
  username: string;
  onChange(username: string): void;
}

/** For a host without `User`, OpenSSH takes the local account's name, which a phone does not have. */
export function DefaultUsernameRow({ username, onChange }: DefaultUsernameRowProps) {
  const { t } = useTranslation();
  const { requestText } = useOverlays();

  function editUsername(): void {
    requestText({
      title: t("serverImport.defaultUsername"),
      label: t("serverForm.username"),
      submitLabel: t("common.done"),
      initialValue: username,
      kind: "code",
      onSubmit: (text) => onChange(text.trim()),
    });
  }

  return (
    <Card>
      <ListRow
        icon={User}
        title={t("serverImport.defaultUsername")}
        subtitle={username}
        isSubtitleMonospace
        onPress={editUsername}
      />
    </Card>
  );
}
