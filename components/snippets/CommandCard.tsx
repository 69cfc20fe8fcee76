import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "~/components/ui/Badge";
import { Card } from "~/components/ui/Card";
import { Text } from "~/components/ui/Text";
import { buildPastePreview } from "~/lib/terminal/paste-text";
import { CardFooterButton } from "./CardFooterButton";

/** A command after a shell prompt. A long one is collapsed to its start. */
export const CommandCard = memo(function CommandCard({
  command,
  usesSudo,
}: {
  command: string;
  usesSudo: boolean;
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleText = isExpanded ? command : buildPastePreview(command);

  return (
    <Card>
      <View className="flex-row items-start gap-2 px-4 py-3.5">
        <Text aria-hidden variant="mono" color="primary">
          {usesSudo ? "#" : "$"}
        </Text>
        <Text variant="mono" selectable className="min-w-0 flex-1">
          {visibleText}
        </Text>
        {usesSudo && (
          <View className="-my-[3px]">
            <Badge color="warning" label="sudo" />
          </View>
        )}
      </View>
      {visibleText !== command && (
        <CardFooterButton label={t("snippets.showCommand")} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
});
