import { useLocalSearchParams } from "expo-router";
import type { PinEditMode } from "~/components/lock/PinEditor";
import { PinScreen } from "~/components/settings/PinScreen";

export default function PinRoute() {
  const { mode = "set" } = useLocalSearchParams<{ mode?: PinEditMode }>();
  return <PinScreen mode={mode} />;
}
