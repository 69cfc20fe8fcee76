import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "~/hooks/useServices";
import { SessionTab } from "./SessionTab";

/** The part of the previous tab that stays visible beside the active one. */
const SCROLL_MARGIN = 36;

export function SessionTabs() {
  const { sessions, activeSession, selectSession } = useStore(useServices().terminalStore);
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabWidths, setTabWidths] = useState<Record<string, number>>({});
  const activeIndex = sessions.findIndex((session) => session === activeSession);
  const activeOffset = sessions
    .slice(0, activeIndex)
    .reduce((sum, { id }) => sum + (tabWidths[id] ?? 0), 0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, activeOffset - SCROLL_MARGIN) });
  }, [activeOffset, tabWidths]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="grow-0"
      contentContainerClassName="pl-3"
    >
      {sessions.map((session) => (
        <View
          key={session.id}
          className="pr-2"
          onLayout={({ nativeEvent: { layout } }) =>
            setTabWidths((widths) => ({ ...widths, [session.id]: layout.width }))
          }
        >
          <SessionTab
            session={session}
            isSelected={session === activeSession}
            onSelect={() => selectSession(session)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
