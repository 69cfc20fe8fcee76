import { Image, View } from "react-native";
import { Text } from "~/components/ui/Text";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";

export const APP_NAME = "Hostglass";

const LOGO_SIZE = 104;

/** The app's logo and name, above one line of text. */
export function AppIdentity({ caption }: { caption: string }) {
  const isShortWindow = useIsShortWindow();

  return (
    <View className="items-center gap-1.5">
      {!isShortWindow && (
        <View aria-hidden className="mb-3 rounded-[28px] border border-primary/20 bg-primary/10">
          <Image
            source={require("~/assets/images/splash-icon.png")}
            style={{ width: LOGO_SIZE, height: LOGO_SIZE }}
          />
        </View>
      )}
      <Text variant="title" role="heading">
        {APP_NAME}
      </Text>
      <Text color="muted-foreground" className="text-center">
        {caption}
      </Text>
    </View>
  );
}
