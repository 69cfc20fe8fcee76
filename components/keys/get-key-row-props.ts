import KeyRound from "lucide-react-native/icons/key-round";
import { formatKeySummary, type SshKey } from "~/lib/keys/ssh-key";

/** Returns how a `ListRow` or a `ChoiceRow` shows a key. */
export function getKeyRowProps(sshKey: SshKey) {
  return {
    icon: KeyRound,
    title: sshKey.name,
    subtitle: formatKeySummary(sshKey),
    isSubtitleMonospace: true,
  };
}
