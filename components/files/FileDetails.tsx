import { useTranslation } from "react-i18next";
import { DetailRow } from "~/components/ui/DetailRow";
import { ListCard } from "~/components/ui/ListCard";
import { useServices } from "~/hooks/useServices";
import { formatOctalMode, formatSymbolicMode } from "~/lib/files/file-mode";
import { formatName } from "~/lib/files/file-name";
import type { RemoteAttributes } from "~/lib/ssh/sftp-session";

export function FileDetails({ path, attributes }: { path: string; attributes: RemoteAttributes }) {
  const { t } = useTranslation();
  const { dateFormatter, formatters } = useServices();
  const { type, size, mode, uid, gid, modifiedAt } = attributes;

  return (
    <ListCard>
      <DetailRow label={t("files.path")} value={formatName(path)} />
      {type === "file" && (
        <DetailRow label={t("files.size")} value={formatters.formatBytes(size)} />
      )}
      <DetailRow label={t("files.modified")} value={dateFormatter.formatDateTime(modifiedAt)} />
      <DetailRow
        label={t("files.permissions.title")}
        value={`${formatSymbolicMode(mode)} ${formatOctalMode(mode)}`}
      />
      <DetailRow label={t("files.permissions.owner")} value={`${uid}:${gid}`} />
    </ListCard>
  );
}
