import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useRef } from "react";
import { ScrollView } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { formatName } from "~/lib/files/file-name";
import { getBaseName, listPathChain } from "~/lib/files/remote-path";

export function Breadcrumbs({ path, onSelect }: { path: string; onSelect(path: string): void }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="pl-3"
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      {listPathChain(path).map((segmentPath) => {
        const isCurrent = segmentPath === path;
        return (
          <Touchable
            key={segmentPath}
            className="min-h-11 min-w-11 max-w-[180px] flex-row items-center justify-between gap-1.5 pl-2"
            onPress={() => onSelect(segmentPath)}
          >
            <Text
              variant="mono"
              color={isCurrent ? "foreground" : "muted-foreground"}
              numberOfLines={1}
              className={isCurrent ? "shrink font-mono-semibold" : "shrink"}
            >
              {formatName(getBaseName(segmentPath)) || "/"}
            </Text>
            {!isCurrent && <Icon icon={ChevronRight} size={15} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
