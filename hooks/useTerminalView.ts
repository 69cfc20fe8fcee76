import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { TerminalSession } from "~/stores/terminal/terminal-session";
import { createTerminalView, type TerminalView } from "~/stores/terminal/terminal-view";
import { useAppStatus } from "./useAppStatus";
import { useHasOpenSheet } from "./useHasOpenSheet";
import { useScreenAwake } from "./useScreenAwake";
import { useSettings } from "./useSettings";

/** Returns a view that is attached to `session` while the calling screen is visible and unlocked. */
export function useTerminalView(session: TerminalSession): TerminalView {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const [view] = useState(createTerminalView);
  const [focusedSessions] = useState(() => new WeakSet<TerminalSession>());

  const { isForeground, isLocked } = useAppStatus();
  const hasOpenSheet = useHasOpenSheet();
  const isVisible = useIsFocused() && isForeground && !isLocked;
  const loadCount = useStore(view.pageStore, (state) => state.loadCount);
  const isOpen = useStore(session.statusStore, ({ state }) => state === "open");
  const isAttached = isVisible && loadCount > 0;
  const inputLabel = t("terminal.input");

  useScreenAwake(isVisible);

  useEffect(() => {
    if (isAttached) return view.attachSession(session);
    view.hideKeyboard();
  }, [isAttached, loadCount, session, view]);

  // The page answers with its size, which can have changed while it was detached.
  useEffect(() => {
    if (isAttached) {
      view.postMessage({ type: "configure", fontSize: settings.fontSize, inputLabel });
    }
  }, [inputLabel, isAttached, loadCount, settings.fontSize, view]);

  useEffect(() => {
    if (hasOpenSheet) view.hideKeyboard();
  }, [hasOpenSheet, view]);

  // The keyboard covers the tab bar, so it opens by itself only once for each session.
  useEffect(() => {
    if (!isAttached || !isOpen || hasOpenSheet || focusedSessions.has(session)) return;
    focusedSessions.add(session);
    view.showKeyboard();
  }, [focusedSessions, hasOpenSheet, isAttached, isOpen, session, view]);

  return view;
}
