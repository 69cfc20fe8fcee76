import { useLocalSearchParams } from "expo-router";
import { ServerFormScreen } from "~/components/server-form/ServerFormScreen";

export default function EditServerRoute() {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  return <ServerFormScreen mode="edit" serverId={serverId} />;
}
