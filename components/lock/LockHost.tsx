import { Fragment, type ReactNode, useEffect } from "react";
import { Keyboard, Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { OverlayHost } from "~/components/ui/overlays/OverlayHost";
import { useAppStatus } from "~/hooks/useAppStatus";
import { InertContext } from "~/hooks/useIsInert";
import { useLockState } from "~/hooks/useLockState";
import { useServices } from "~/hooks/useServices";
import { isLockEnabled } from "~/lib/lock/lock-settings";
import { LockScreen } from "./LockScreen";

/** iOS presents the share sheet and the file picker above the root view, in the same window. */
const WindowOverlay = Platform.OS === "ios" ? FullWindowOverlay : Fragment;

/** Draws the lock above `children`. They stay mounted, so that no screen or operation is lost. */
export function LockHost({ children }: { children: ReactNode }) {
  const { adapters } = useServices();
  const { isLocked, isForeground } = useAppStatus();
  const hasLock = isLockEnabled(useLockState().settings);

  useEffect(() => {
    if (!hasLock) return;

    void adapters.setScreenPrivacy(true);
    return () => void adapters.setScreenPrivacy(false);
  }, [adapters, hasLock]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View className="flex-1">
      <View
        collapsable={false}
        aria-hidden={isLocked}
        pointerEvents={isLocked ? "none" : "auto"}
        className="flex-1"
      >
        <InertContext value={isLocked}>{children}</InertContext>
      </View>
      {/* The background is covered too, so that a return shows nothing until the timeout is checked. */}
      {(isLocked || (hasLock && !isForeground)) && (
        <WindowOverlay>
          <View className="absolute inset-0 bg-background">
            <OverlayHost>{isLocked && <LockScreen />}</OverlayHost>
          </View>
        </WindowOverlay>
      )}
    </View>
  );
}
