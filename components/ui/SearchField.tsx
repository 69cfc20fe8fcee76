import { useIsFocused } from "expo-router";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useBackButton } from "~/hooks/useBackButton";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export interface SearchFieldProps extends Pick<
  TextFieldProps,
  "label" | "value" | "onChangeText" | "trailing" | "className"
> {
  onClose(): void;
}

/** The field that a search button opens. It takes the focus, and Android's back button closes it. */
export function SearchField({ onClose, trailing, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  useBackButton(onClose, useIsFocused());

  return (
    <TextField
      {...props}
      autoFocus
      isLabelHidden
      kind="verbatim"
      placeholder={props.label}
      returnKeyType="search"
      inputClassName="px-2.5"
      leading={
        <View className="pl-3.5">
          <Icon icon={Search} size={18} />
        </View>
      }
      trailing={
        <>
          {trailing}
          <IconButton variant="plain" icon={X} label={t("common.closeSearch")} onPress={onClose} />
        </>
      }
    />
  );
}
