import { useLocalSearchParams } from "expo-router";
import { ServerFormScreen } from "~/components/server-form/ServerFormScreen";

export default function NewServerRoute() {
  const { sourceServerId } = useLocalSearchParams<{ sourceServerId?: string }>();
  return <ServerFormScreen mode="create" serverId={sourceServerId} />;
}
