import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { Chip } from "~/components/ui/Chip";
import { IconButton } from "~/components/ui/IconButton";
import { TextField } from "~/components/ui/TextField";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useServers } from "~/hooks/useServers";
import { tagsField } from "~/lib/servers/server-form";
import { listTags } from "~/lib/servers/server-list";
import { toggleItems } from "~/lib/toggle-items";
import { getValidationMessage } from "~/lib/validation/fields";

interface TagEditorProps {
  initialTags: string[];
  onChange(tags: string[]): void;
  onClose(): void;
}

export function TagEditor({ initialTags, onChange, onClose }: TagEditorProps) {
  const { t } = useTranslation();
  const [selectedTags, setSelectedTags] = useState(initialTags);
  const [newTag, setNewTag] = useState("");
  const [error, setError] = useState<string>();
  const availableTags = [...new Set([...listTags(useServers()), ...initialTags, ...selectedTags])];

  /** Returns false when `tags` is invalid. */
  function applyTags(tags: string[]): boolean {
    const validationMessage = getValidationMessage(tagsField, tags);
    setError(validationMessage);
    if (validationMessage) return false;

    setSelectedTags(tags);
    onChange(tags);
    return true;
  }

  function addNewTag(): boolean {
    const isValid =
      newTag.trim() === "" || applyTags([...new Set([...selectedTags, newTag.trim()])]);
    if (isValid) setNewTag("");
    return isValid;
  }

  function finishEditing(): void {
    if (addNewTag()) onClose();
  }

  return (
    <>
      <SheetTitle title={t("serverForm.tags.title")} subtitle={t("serverForm.tags.message")} />
      {availableTags.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {availableTags.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              isSelected={selectedTags.includes(tag)}
              onPress={() => applyTags([...toggleItems(selectedTags, [tag])])}
            />
          ))}
        </View>
      )}
      <TextField
        kind="verbatim"
        label={t("serverForm.tags.newTag")}
        returnKeyType="done"
        submitBehavior="submit"
        value={newTag}
        error={error}
        onChangeText={setNewTag}
        onSubmitEditing={addNewTag}
        trailing={
          <IconButton
            variant="plain"
            color="primary"
            icon={Plus}
            label={t("serverForm.tags.add")}
            onPress={addNewTag}
          />
        }
      />
      <Button label={t("common.done")} onPress={finishEditing} />
    </>
  );
}
