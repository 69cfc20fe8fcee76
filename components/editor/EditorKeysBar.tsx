import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowRightToLine from "lucide-react-native/icons/arrow-right-to-line";
import KeyboardOff from "lucide-react-native/icons/keyboard-off";
import Redo2 from "lucide-react-native/icons/redo-2";
import Search from "lucide-react-native/icons/search";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/IconButton";
import type { EditorView } from "~/stores/files/editor-view";

const KEYS = [
  { command: "undo", icon: Undo2 },
  { command: "redo", icon: Redo2 },
  { command: "indent", icon: ArrowRightToLine },
  { command: "cursorLeft", icon: ArrowLeft },
  { command: "cursorRight", icon: ArrowRight },
] as const;

/** The keys that a phone's keyboard lacks. */
export function EditorKeysBar({ view, onSearch }: { view: EditorView; onSearch(): void }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row border-t border-border px-1 py-0.5">
      {KEYS.map(({ command, icon }) => (
        <IconButton
          key={command}
          variant="plain"
          color="foreground"
          icon={icon}
          label={t(`editor.keys.${command}`)}
          onPress={() => view.runCommand(command)}
        />
      ))}
      <View className="flex-1" />
      <IconButton variant="plain" icon={Search} label={t("editor.search")} onPress={onSearch} />
      <IconButton
        variant="plain"
        icon={KeyboardOff}
        label={t("editor.keys.blur")}
        onPress={() => view.runCommand("blur")}
      />
    </View>
  );
}
