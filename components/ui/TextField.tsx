import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";
import { useIsInert } from "~/hooks/useIsInert";
import { COLORS, getTintColor } from "~/lib/theme";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { MAX_FONT_SCALE, Text } from "./Text";
import { mergeClassNames } from "./merge-class-names";

const VERBATIM_PROPS = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
} as const;

const INERT_PROPS = { autoFocus: false, editable: false };

const KINDS = {
  /** Prose, such as a title. */
  text: { className: "font-sans", inputProps: {} },
  /** Text in any script that must stay as typed, such as a name or a search query. */
  verbatim: { className: "font-sans", inputProps: VERBATIM_PROPS },
  /** A host, path or command. iOS applies no smart punctuation on the ASCII keyboard. */
  code: {
    className: "font-mono",
    inputProps: { ...VERBATIM_PROPS, keyboardType: "ascii-capable" },
  },
  /** As `code`, masked until the user reveals it. */
  secret: {
    className: "font-mono",
    inputProps: { ...VERBATIM_PROPS, keyboardType: "ascii-capable" },
  },
} as const;

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  kind?: keyof typeof KINDS;
  hint?: string;
  /** See `FieldError`. */
  error?: string;
  /** Marks the field, and leaves the message to a `FieldError` that spans a row of fields. */
  isErrorTextHidden?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  inputClassName?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  kind = "text",
  hint,
  error,
  isErrorTextHidden = false,
  leading,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const isInert = useIsInert();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View className={mergeClassNames("gap-1.5", className)}>
      {!isLabelHidden && <Text variant="secondary">{label}</Text>}
      <View
        className={mergeClassNames(
          "flex-row items-center rounded-xl border border-input bg-background",
          isFocused && "border-primary",
          error && "border-destructive"
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={getTintColor("muted-foreground", 0.75)}
          cursorColor={COLORS.primary}
          secureTextEntry={kind === "secret" && !isRevealed}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          {...KINDS[kind].inputProps}
          {...inputProps}
          {...(isInert && INERT_PROPS)}
          className={mergeClassNames(
            "min-h-[46px] min-w-0 flex-1 px-3.5 py-3 text-[15px] text-foreground outline-none",
            KINDS[kind].className,
            inputClassName
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {kind === "secret" && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? t("common.hide") : t("common.show")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {!isErrorTextHidden && <FieldError message={error} />}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
