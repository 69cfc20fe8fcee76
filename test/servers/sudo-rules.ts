import { requirePrograms } from "./namespaced-daemon";

/** Returns the `etcFiles` that give the test account `rule`. Without `fqdn`, sudo resolves no name. */
export function buildSudoFiles(rule = "ALL=(ALL) ALL") {
  requirePrograms("/usr/bin/sudo");
  return { sudoers: `Defaults !fqdn, !syslog, !lecture, !mailerpath\nhostglass ${rule}\n` };
}
