import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "~/components/ui/Badge";
import { Text } from "~/components/ui/Text";
import type { ImportEntry, ImportProblem } from "~/lib/server-import/plan-import";
import { formatLogin } from "~/lib/servers/server";
import { isValidationKey } from "~/lib/validation/fields";
import { IMPORT_STATUS_COLORS } from "./import-status-colors";

interface ImportEntryRowProps {
  entry: ImportEntry;
  serverNamesById: Map<string, string>;
}

interface EntryText {
  /** The login, or the invalid field and its value. */
  data?: string;
  note?: string;
}

function describeProblem(problem: ImportProblem, t: TFunction): EntryText {
  if (problem.code === "proxyCommand") return { note: t("serverImport.proxyCommand") };
  if (problem.code !== "invalidField") return { note: t(`errors.${problem.code}.message`) };

  const { field, value, message } = problem;
  return {
    data: value && `${field}: ${value}`,
    note: isValidationKey(message) ? t(`validation.${message}`) : t("serverImport.invalidValue"),
  };
}

function describeEntry({ entry, serverNamesById }: ImportEntryRowProps, t: TFunction): EntryText {
  if (entry.status === "invalid") return describeProblem(entry.problem, t);

  const { name, jumpServerId } = entry.server;
  if (entry.status === "duplicate") return { note: t("serverImport.duplicateOf", { name }) };

  const data = formatLogin(entry.server);
  if (jumpServerId === null) return { data };
  return { data, note: t("serverImport.via", { name: serverNamesById.get(jumpServerId) }) };
}

export function ImportEntryRow(props: ImportEntryRowProps) {
  const { t } = useTranslation();
  const { label, status } = props.entry;
  const { data, note } = describeEntry(props, t);

  return (
    <View accessible className="gap-0.5 px-4 py-2.5">
      <View className="flex-row items-center gap-3">
        <Text variant="bodyMedium" numberOfLines={1} className="flex-1">
          {label}
        </Text>
        <Badge label={t(`serverImport.status.${status}`)} color={IMPORT_STATUS_COLORS[status]} />
      </View>
      {data ? <Text variant="monoCaption">{data}</Text> : null}
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}
