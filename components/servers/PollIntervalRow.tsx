import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/ui/ListRow";
import { useOverlays } from "~/hooks/useOverlays";
import { pollSecField } from "~/lib/servers/server-form";
import { getValidationMessage } from "~/lib/validation/fields";

interface PollIntervalRowProps {
  pollSec: number;
  icon?: LucideIcon;
  onChange(pollSec: number): void;
}

export function PollIntervalRow({ pollSec, icon, onChange }: PollIntervalRowProps) {
  const { t } = useTranslation();
  const { requestText } = useOverlays();

  function editInterval(): void {
    requestText({
      title: t("servers.pollInterval.title"),
      label: t("servers.pollInterval.label"),
      hint: t("servers.pollInterval.hint"),
      submitLabel: t("common.done"),
      initialValue: String(pollSec),
      kind: "code",
      keyboardType: "number-pad",
      validate: (text) => getValidationMessage(pollSecField, text),
      onSubmit: (text) => onChange(pollSecField.parse(text)),
    });
  }

  return (
    <ListRow
      icon={icon}
      title={t("servers.pollInterval.title")}
      value={t("servers.pollInterval.value", { count: pollSec })}
      onPress={editInterval}
    />
  );
}
