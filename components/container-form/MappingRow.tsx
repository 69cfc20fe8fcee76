import CircleMinus from "lucide-react-native/icons/circle-minus";
import type { ReactNode } from "react";
import { type FieldPathByValue, useFormState } from "react-hook-form";
import { View } from "react-native";
import { FieldError } from "~/components/ui/FieldError";
import { FormTextField } from "~/components/ui/FormTextField";
import { IconButton } from "~/components/ui/IconButton";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import type { ContainerDraftInput } from "~/lib/docker/container-draft";
import type { ContainerFormPartProps } from "./container-form-props";

interface MappingField {
  name: FieldPathByValue<ContainerDraftInput, string>;
  label: string;
  placeholder?: string;
}

interface MappingRowProps extends ContainerFormPartProps {
  first: MappingField;
  second: MappingField;
  /** Numeric fields share one line. Text fields do so only where both fit. */
  isNumeric?: boolean;
  removeLabel: string;
  onRemove(): void;
  children?: ReactNode;
}

/** Two fields that belong together, and the button that removes them. */
export function MappingRow({
  form,
  first,
  second,
  isNumeric,
  removeLabel,
  onRemove,
  children,
}: MappingRowProps) {
  const { control, getFieldState, setFocus } = form;
  const formState = useFormState({ control, name: [first.name, second.name] });
  // A numeric field is too narrow for its error text, which spans the row instead.
  const errorMessages = new Set(
    [first, second].flatMap(({ name }) => getFieldState(name, formState).error?.message ?? [])
  );
  const fieldProps = {
    control,
    kind: "code",
    className: isNumeric ? "flex-1" : "min-w-[180px] flex-1",
    keyboardType: isNumeric ? "number-pad" : "ascii-capable",
    isErrorTextHidden: isNumeric,
  } as const;

  return (
    <View>
      <View className="gap-1.5 py-3.5 pl-4 pr-1">
        <View className="flex-row gap-1">
          <View
            className={mergeClassNames("flex-1 flex-row flex-wrap gap-3", isNumeric && "items-end")}
          >
            <FormTextField {...fieldProps} {...first} onNext={() => setFocus(second.name)} />
            <FormTextField {...fieldProps} {...second} returnKeyType="done" />
          </View>
          <View className="pt-[26px]">
            <IconButton variant="plain" icon={CircleMinus} label={removeLabel} onPress={onRemove} />
          </View>
        </View>
        {isNumeric &&
          [...errorMessages].map((message) => (
            <View key={message} className="pr-3">
              <FieldError message={message} />
            </View>
          ))}
      </View>
      {children}
    </View>
  );
}
