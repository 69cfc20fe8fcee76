import { View } from "react-native";
import { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { AnimatedView, SPRING_CONFIG } from "./AnimatedView";
import { ListRow, type ListRowProps } from "./ListRow";
import { mergeClassNames } from "./merge-class-names";

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** A list row that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ isOn, isDisabled = false, onChange, ...rowProps }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      disabled={isDisabled}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={mergeClassNames(
            "w-12 rounded-full p-0.5",
            isOn ? "bg-primary" : "bg-inactive",
            isDisabled && "opacity-40"
          )}
        >
          <AnimatedView className="h-6 w-6 rounded-full bg-foreground" style={thumbStyle} />
        </View>
      }
    />
  );
}
