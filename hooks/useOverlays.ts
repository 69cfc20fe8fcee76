import type { LucideIcon } from "lucide-react-native";
import { createContext, type ReactNode, use } from "react";

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** A rejection or an exception is shown as an error toast. */
  onPress(): unknown;
}

export interface MenuOptions {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

export interface SelectionOptions<Value> {
  title: string;
  options: { value: Value; label: string; description?: string }[];
  selectedValue?: Value;
  onSelect(value: Value): unknown;
}

export interface ConfirmationOptions {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Shown between the message and the buttons. */
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface TextRequestOptions {
  title: string;
  label: string;
  submitLabel: string;
  initialValue?: string;
  hint?: string;
  kind?: "text" | "verbatim" | "code";
  keyboardType?: "number-pad";
  /** Returns the error message, or undefined for valid text. */
  validate?(text: string): string | undefined;
  /** The sheet closes when this succeeds. It shows a failure and keeps the text otherwise. */
  onSubmit(text: string): unknown;
}

export interface SheetOptions {
  /** Called when the user closes the sheet by the backdrop, a swipe or the back button. */
  onDismiss?(): void;
}

/** Every sheet, dialog and toast. One host renders them, below the lock screen. */
export interface Overlays {
  /** Returns the function that closes the sheet. Keep the sheet's state in its own component. */
  showSheet(
    renderContent: (closeSheet: () => void) => ReactNode,
    options?: SheetOptions
  ): () => void;
  showMenu(options: MenuOptions): void;
  showSelection<Value>(options: SelectionOptions<Value>): void;
  confirmAction(options: ConfirmationOptions): Promise<boolean>;
  requestText(options: TextRequestOptions): void;
  showToast(message: string): void;
  /** Runs a user's action, and shows its failure as an error toast. It never rejects. */
  runAction(action: () => unknown): Promise<void>;
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlaysContext);
  if (!overlays) throw new Error("useOverlays requires an OverlayHost");
  return overlays;
}
