import { ContainerForm } from "~/components/container-form/ContainerForm";
import { ServerScreen } from "~/components/servers/ServerScreen";

export default function NewContainerRoute() {
  return <ServerScreen>{(server) => <ContainerForm server={server} />}</ServerScreen>;
}
