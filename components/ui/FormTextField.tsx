import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Moves the focus to the next field. The return key then shows "next" and keeps the keyboard. */
  onNext?(): void;
}

/** A `TextField` that is bound to a react-hook-form field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...props
}: FormTextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      returnKeyType={onNext ? "next" : undefined}
      submitBehavior={onNext ? "submit" : undefined}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onNext}
      {...props}
    />
  );
}
