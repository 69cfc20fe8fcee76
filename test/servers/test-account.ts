import { execFileSync } from "node:child_process";
import { randomInt, randomUUID } from "node:crypto";
import { chownSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createTemporaryDirectory } from "~/test/temporary-directory";

const USERNAME = "hostglass";

const PAM_CONFIG = `auth required pam_unix.so nodelay
account required pam_unix.so
session required pam_permit.so
`;

export interface AccountOptions {
  loginShell?: string;
  /** The id of a further group of the account. */
  extraGroupId?: number;
  /** Files to replace in the server's `/etc`, by name. Each must exist on this machine. */
  etcFiles?: Record<string, string>;
}

/** Describes an account in copies of the files in `/etc`. `mountScript` applies them in a mount namespace. */
export function createTestAccount({
  loginShell = "/bin/bash",
  extraGroupId,
  etcFiles,
}: AccountOptions) {
  const directoryPath = createTemporaryDirectory();
  const homeDirectory = join(directoryPath, "home");
  // Each account has its own id, so that a test can list the processes of its own server.
  const userId = randomInt(20_000, 60_000);
  const password = randomUUID();
  const passwordHash = execFileSync("openssl", ["passwd", "-6", "-stdin"], { input: password })
    .toString()
    .trim();
  const extraGroup = extraGroupId ? `hostglass-extra:x:${extraGroupId}:${USERNAME}\n` : "";

  const files = {
    passwd: `${readFileSync("/etc/passwd")}${USERNAME}:x:${userId}:${userId}::${homeDirectory}:${loginShell}\n`,
    group: `${readFileSync("/etc/group")}${USERNAME}:x:${userId}:\n${extraGroup}`,
    shadow: `root:*:19000::::::\n${USERNAME}:${passwordHash}:19000::::::\n`,
    shells: `${loginShell}\n`,
    ...etcFiles,
  };
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(directoryPath, name), content);
  }

  mkdirSync(join(directoryPath, "pam.d"));
  writeFileSync(join(directoryPath, "pam.d", "other"), PAM_CONFIG);
  mkdirSync(homeDirectory);
  chownSync(homeDirectory, userId, userId);

  const mountScript = [...Object.keys(files), "pam.d"]
    .map((name) => `mount --bind ${join(directoryPath, name)} /etc/${name}`)
    .join("\n");
  return { directoryPath, homeDirectory, userId, username: USERNAME, password, mountScript };
}
