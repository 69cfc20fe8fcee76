import { useRouter } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import type { TitleBarProps } from "./TitleBar";

interface NavigationBarProps extends TitleBarProps {
  /** Replaces the back button. */
  leading?: ReactNode;
}

/** The header of a pushed screen, with the back button. */
export function NavigationBar({ title, subtitle, leading, children }: NavigationBarProps) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View className="min-h-[60px] flex-row items-center py-2 pl-0.5 pr-1.5">
      {leading ?? (
        <IconButton
          variant="plain"
          color="primary"
          icon={ChevronLeft}
          iconSize={28}
          label={t("common.back")}
          onPress={router.back}
        />
      )}
      <View className="flex-1 pr-2">
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
