import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "~/components/ui/Badge";
import { ListRow } from "~/components/ui/ListRow";
import { Text } from "~/components/ui/Text";
import { useOverlays } from "~/hooks/useOverlays";
import { TagEditor } from "./TagEditor";

export function TagsRow({ tags, onChange }: { tags: string[]; onChange(tags: string[]): void }) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const [firstTag, ...otherTags] = tags;

  return (
    <ListRow
      title={t("serverForm.tags.title")}
      value={firstTag ? undefined : t("common.none")}
      onPress={() =>
        showSheet((closeSheet) => (
          <TagEditor initialTags={tags} onChange={onChange} onClose={closeSheet} />
        ))
      }
      trailing={
        firstTag ? (
          <View className="max-w-[60%] flex-row items-center gap-1.5">
            <Badge label={firstTag} />
            {otherTags.length > 0 && <Text variant="control">+{otherTags.length}</Text>}
          </View>
        ) : null
      }
    />
  );
}
