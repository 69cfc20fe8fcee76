import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isValidationKey } from "~/lib/validation/fields";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** `message` is a key under `validation` in the locale files, or text that is already translated. */
export function FieldError({ message }: { message: string | undefined }) {
  const { t } = useTranslation();
  if (!message) return null;

  return (
    <View role="alert" accessible aria-live="polite" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="destructive" size={14} />
      </View>
      <Text variant="secondary" color="destructive" className="flex-1">
        {isValidationKey(message) ? t(`validation.${message}`) : message}
      </Text>
    </View>
  );
}
