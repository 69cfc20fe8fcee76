import { router } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useIsWideLayout } from "~/hooks/useIsWideLayout";
import { useLastTab } from "~/hooks/useLastTab";
import { TABS } from "./tabs";

const RAIL_TOP_MARGIN = 8;

/** The bottom tab bar, or the side rail on a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const isRail = useIsWideLayout();
  const selectedRouteName = state.routes[state.index]?.name ?? "index";
  const edgePadding = isRail
    ? { paddingTop: insets.top + RAIL_TOP_MARGIN }
    : { paddingRight: insets.right };

  useLastTab(selectedRouteName, (lastRouteName) => {
    const isAtLaunchRoute = selectedRouteName === "index" && navigation.isFocused();
    // Unlike `navigation`, `router` queues the action until the navigator is ready.
    if (isAtLaunchRoute && lastRouteName !== "index") router.navigate(`/${lastRouteName}`);
  });

  return (
    <View
      role="tablist"
      className={mergeClassNames(
        "border-border bg-chrome",
        isRail ? "border-r" : "flex-row border-t"
      )}
      style={{ paddingLeft: insets.left, paddingBottom: insets.bottom, ...edgePadding }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? "primary" : "muted-foreground";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className={mergeClassNames(
              "items-center justify-center gap-1",
              isRail ? "max-h-[72px] min-w-[84px] flex-1 px-1.5" : "h-14 min-w-14 grow"
            )}
          >
            <Icon icon={icon} color={color} size={23} />
            <Text
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              className="font-sans-medium text-[11px] leading-[14px]"
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
