import { KeyDetail } from "~/components/keys/KeyDetail";
import { KeyScreen } from "~/components/keys/KeyScreen";

export default function KeyDetailRoute() {
  return <KeyScreen>{(sshKey) => <KeyDetail sshKey={sshKey} />}</KeyScreen>;
}
