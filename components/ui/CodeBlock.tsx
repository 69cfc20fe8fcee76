import { View } from "react-native";
import { CopyButton } from "./CopyButton";
import { Text } from "./Text";

/** Monospace text, such as a command, with a copy button. */
export function CodeBlock({ text }: { text: string }) {
  return (
    <View className="flex-row items-start rounded-xl border border-border bg-background pl-3.5">
      <Text variant="mono" selectable className="min-w-0 shrink grow py-3">
        {text}
      </Text>
      <CopyButton getText={() => text} />
    </View>
  );
}
