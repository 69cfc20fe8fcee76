import { Button } from "~/components/ui/Button";
import { Headline } from "~/components/ui/Headline";
import type { ConfirmationOptions } from "~/hooks/useOverlays";
import { SheetActions } from "./SheetActions";

interface ConfirmationContentProps {
  options: ConfirmationOptions;
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationContent({ options, onAnswer }: ConfirmationContentProps) {
  const emphasis = options.isDestructive ? "destructive" : "primary";

  return (
    <>
      <Headline
        title={options.title}
        message={options.message}
        icon={options.icon}
        color={emphasis}
      />
      {options.content}
      <SheetActions cancelLabel={options.cancelLabel} onCancel={() => onAnswer(false)}>
        <Button variant={emphasis} label={options.confirmLabel} onPress={() => onAnswer(true)} />
      </SheetActions>
    </>
  );
}
