import { View } from "react-native";
import { Badge } from "~/components/ui/Badge";
import { Card } from "~/components/ui/Card";
import { Text } from "~/components/ui/Text";
import { formatKeyType } from "~/lib/ssh/fingerprint";
import type { HostKey } from "~/lib/ssh/ssh-client";
import type { ColorName } from "~/lib/theme";

interface FingerprintCardProps {
  caption: string;
  hostKey: HostKey;
  color?: ColorName;
}

export function FingerprintCard({ caption, hostKey, color }: FingerprintCardProps) {
  return (
    <Card className="gap-2 bg-background p-4">
      <View className="flex-row items-center gap-3">
        <Text variant="monoCaption" className="flex-1">
          {caption}
        </Text>
        <Badge label={formatKeyType(hostKey.type)} color={color} />
      </View>
      <Text variant="mono" selectable>
        {hostKey.fingerprint}
      </Text>
    </Card>
  );
}
