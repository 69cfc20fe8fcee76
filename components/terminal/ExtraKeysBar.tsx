import { getStringAsync } from "expo-clipboard";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useLayoutWidth } from "~/hooks/useLayoutWidth";
import { useOverlays } from "~/hooks/useOverlays";
import type { Modifiers } from "~/lib/terminal/encode-key";
import { getKeyRows } from "~/lib/terminal/key-layout";
import { ExtraKey, type ExtraKeyProps } from "./ExtraKey";
import type { SessionViewProps } from "./session-view-props";

export function ExtraKeysBar({ session, view }: SessionViewProps) {
  const { runAction } = useOverlays();
  const { width, handleLayout } = useLayoutWidth();
  const [isFunctionPage, setIsFunctionPage] = useState(false);
  const modifiers = useStore(view.modifierStore);
  const isOpen = useStore(session.statusStore, ({ state }) => state === "open");

  function getModifierProps(name: keyof Modifiers) {
    return {
      mode: modifiers[name].mode,
      onPress() {
        modifiers.tapModifier(name);
        view.showKeyboard();
      },
    };
  }

  function getKeyProps(name: string): Pick<ExtraKeyProps, "mode" | "onPress"> {
    switch (name) {
      case "Ctrl":
        return getModifierProps("ctrl");
      case "Alt":
        return getModifierProps("alt");
      case "Fn":
        return {
          mode: isFunctionPage ? "once" : "off",
          onPress: () => setIsFunctionPage(!isFunctionPage),
        };
      case "Paste":
        return { onPress: () => runAction(async () => view.pasteText(await getStringAsync())) };
      default:
        return { onPress: () => view.pressKey(name) };
    }
  }

  return (
    <View
      role="toolbar"
      className="border-t border-border bg-card px-1 py-0.5"
      onLayout={handleLayout}
    >
      {getKeyRows(width, isFunctionPage).map((names, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {names.map((name) => (
            <ExtraKey key={name} name={name} isDisabled={!isOpen} {...getKeyProps(name)} />
          ))}
        </View>
      ))}
    </View>
  );
}
