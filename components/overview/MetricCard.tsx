import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "~/components/ui/Card";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import type { ColorName } from "~/lib/theme";

export interface MetricCardProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  subtitle?: string;
  /** The current value, at the end of the header. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function MetricCard({ icon, color, title, subtitle, trailing, children }: MetricCardProps) {
  return (
    <Card className="grow gap-2.5 px-4 py-3.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Icon icon={icon} color={color} size={18} />
            <Text variant="bodyStrong" role="heading" className="shrink">
              {title}
            </Text>
          </View>
          {subtitle ? (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
