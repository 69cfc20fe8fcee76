import { View, type ViewProps } from "react-native";
import { SCREEN_MARGIN } from "~/hooks/useContentPadding";
import { FORM_MAX_WIDTH } from "~/lib/theme";
import { mergeClassNames } from "./merge-class-names";

/** A centred column as wide as `ScrollContent`, for children that apply the screen margin. */
export function ContentColumn({ className, children }: Pick<ViewProps, "className" | "children">) {
  return (
    <View
      className={mergeClassNames("w-full self-center", className)}
      style={{ maxWidth: FORM_MAX_WIDTH + 2 * SCREEN_MARGIN }}
    >
      {children}
    </View>
  );
}
