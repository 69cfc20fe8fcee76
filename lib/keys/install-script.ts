import { quoteShellArgument } from "~/lib/ssh/shell-quote";
import { formatPublicKeyLine, type SshKey } from "./ssh-key";

/**
 * Returns a script that appends the key to `authorized_keys`, unless a line that is not a comment
 * already holds it. `restorecon` gives a new file the label that sshd needs under SELinux.
 */
export function buildInstallScript(key: SshKey): string {
  return `set -e
umask 077
cd
file=.ssh/authorized_keys
mkdir -p .ssh
: >>"$file"
chmod 700 .ssh
chmod 600 "$file"
if ! grep -v '^[[:space:]]*#' "$file" | grep -qF ${quoteShellArgument(key.publicKey)}; then
  if [ -n "$(tail -c 1 "$file")" ]; then echo >>"$file"; fi
  printf '%s\\n' ${quoteShellArgument(formatPublicKeyLine(key))} >>"$file"
fi
PATH="$PATH:/sbin:/usr/sbin" restorecon -F .ssh "$file" 2>/dev/null || true`;
}
