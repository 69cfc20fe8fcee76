import { createStore } from "zustand/vanilla";
import type { Modifiers } from "~/lib/terminal/encode-key";
import {
  applyModifierTap,
  MODIFIER_OFF,
  type ModifierState,
  releaseModifier,
} from "~/lib/terminal/modifier-state";

interface ModifierStoreState extends Record<keyof Modifiers, ModifierState> {
  tapModifier(name: keyof Modifiers): void;
  /** Returns the modifiers of the key that is being sent, and releases those that are not locked. */
  consumeModifiers(): Modifiers;
  clearModifiers(): void;
}

/** The Ctrl and Alt keys of the extra-keys bar. */
export function createModifierStore() {
  return createStore<ModifierStoreState>((set, get) => ({
    ctrl: MODIFIER_OFF,
    alt: MODIFIER_OFF,
    tapModifier: (name) => set({ [name]: applyModifierTap(get()[name], Date.now()) }),
    clearModifiers: () => set({ ctrl: MODIFIER_OFF, alt: MODIFIER_OFF }),

    consumeModifiers() {
      const { ctrl, alt } = get();
      const modifiers = { ctrl: ctrl.mode !== "off", alt: alt.mode !== "off" };
      if (modifiers.ctrl || modifiers.alt) {
        set({ ctrl: releaseModifier(ctrl), alt: releaseModifier(alt) });
      }
      return modifiers;
    },
  }));
}
