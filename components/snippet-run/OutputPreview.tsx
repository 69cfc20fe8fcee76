import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AnsiText } from "~/components/logs/AnsiText";
import { CardFooterButton } from "~/components/snippets/CardFooterButton";
import { Touchable } from "~/components/ui/Touchable";
import { useTruncationMarker } from "~/hooks/useTruncationMarker";
import { buildOutputPreview } from "~/lib/snippets/output-text";
import type { RunOutput } from "~/lib/snippets/run-output";

/** The output inside a pane. Its size is bounded, so a verbose command renders as fast as any. */
export function OutputPreview({ output, onOpen }: { output: RunOutput; onOpen(): void }) {
  const { t } = useTranslation();
  const marker = useTruncationMarker(output);
  const preview = useMemo(() => buildOutputPreview(output, marker), [marker, output]);
  const openLabel = t("snippets.output.showAll");

  const content = (
    <Touchable accessibilityHint={openLabel} className="grow px-4 py-3" onPress={() => onOpen()}>
      <AnsiText text={preview.ansiText} selectable={false} className="leading-[19px]" />
    </Touchable>
  );

  return (
    <>
      <View className="border-t border-border bg-background">
        {preview.isTable ? (
          <ScrollView
            horizontal
            alwaysBounceHorizontal={false}
            indicatorStyle="white"
            contentContainerClassName="grow"
          >
            {content}
          </ScrollView>
        ) : (
          content
        )}
      </View>
      {!preview.isComplete && <CardFooterButton label={openLabel} onPress={onOpen} />}
    </>
  );
}
