const DOUBLE_TAP_INTERVAL_MS = 400;

export interface ModifierState {
  /** "once" applies to the next key only. */
  mode: "off" | "once" | "locked";
  tappedAt: number;
}

export const MODIFIER_OFF: ModifierState = { mode: "off", tappedAt: 0 };

export function applyModifierTap({ mode, tappedAt }: ModifierState, now: number): ModifierState {
  if (mode === "off") return { mode: "once", tappedAt: now };

  const isDoubleTap = mode === "once" && now - tappedAt <= DOUBLE_TAP_INTERVAL_MS;
  return isDoubleTap ? { mode: "locked", tappedAt: now } : MODIFIER_OFF;
}

/** Returns the state after a key has been sent. */
export function releaseModifier(state: ModifierState): ModifierState {
  return state.mode === "once" ? MODIFIER_OFF : state;
}
