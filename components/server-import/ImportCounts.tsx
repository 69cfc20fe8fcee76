import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/Card";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import type { ImportEntry } from "~/lib/server-import/plan-import";
import { IMPORT_STATUS_COLORS } from "./import-status-colors";

const STATUSES = ["new", "duplicate", "invalid"] as const;

export function ImportCounts({ entries }: { entries: ImportEntry[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View className="flex-row gap-3">
      {STATUSES.map((status) => {
        const count = entries.filter((entry) => entry.status === status).length;
        const color = count > 0 ? IMPORT_STATUS_COLORS[status] : "muted-foreground";
        return (
          <Card key={status} accessible className="flex-1 items-center gap-0.5 px-1 py-3">
            <Text variant="monoStrong" color={color} className="text-[22px] leading-[28px]">
              {formatNumber(count)}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {t(`serverImport.status.${status}`)}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}
