import { KeyInstallation } from "~/components/keys/KeyInstallation";
import { KeyScreen } from "~/components/keys/KeyScreen";

export default function KeyInstallationRoute() {
  return <KeyScreen>{(sshKey) => <KeyInstallation sshKey={sshKey} />}</KeyScreen>;
}
