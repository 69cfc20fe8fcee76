import { useState } from "react";
import { Button } from "~/components/ui/Button";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { TextField } from "~/components/ui/TextField";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import type { TextRequestOptions } from "~/hooks/useOverlays";
import { SheetActions } from "./SheetActions";
import { SheetTitle } from "./SheetTitle";

export function TextRequestContent({
  options,
  onClose,
}: {
  options: TextRequestOptions;
  onClose(): void;
}) {
  const { title, submitLabel, initialValue = "", validate, onSubmit, ...fieldProps } = options;
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const validationError = validate?.(text);

  const submission = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (validationError) return;
    await onSubmit(text);
    onClose();
  });

  return (
    <>
      <SheetTitle title={title} />
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        error={hasSubmitted ? validationError : undefined}
        onChangeText={setText}
        onSubmitEditing={() => submission.run()}
      />
      {submission.error && <ErrorNotice error={submission.error} />}
      <SheetActions onCancel={onClose}>
        <Button label={submitLabel} isBusy={submission.isRunning} onPress={submission.run} />
      </SheetActions>
    </>
  );
}
