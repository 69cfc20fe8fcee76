import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";

interface SheetActionsProps {
  /** The buttons above "Cancel". */
  children: ReactNode;
  cancelLabel?: string;
  onCancel(): void;
}

export function SheetActions({ children, cancelLabel, onCancel }: SheetActionsProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-1.5">
      {children}
      <Button variant="ghost" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
    </View>
  );
}
