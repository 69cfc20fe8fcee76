import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { requirePrograms, startNamespacedDaemon } from "./namespaced-daemon";
import { findFreePort, LOOPBACK_ADDRESS } from "./sockets";
import { generateKeyPair, type KeyPair } from "./ssh-keygen";
import { type AccountOptions, createTestAccount } from "./test-account";

const SSHD_PATH = "/usr/sbin/sshd";

interface OpenSshOptions extends AccountOptions {
  port?: number;
  /** `hostKey` in the result describes the first one. */
  hostKeys?: [KeyPair, ...KeyPair[]];
  /** Public key lines, in addition to `~/.ssh/authorized_keys`. */
  authorizedKeys?: string[];
  /** `sshd_config` lines. They take precedence over the defaults. */
  configLines?: string[];
  sftpCommand?: string;
  /** Further commands to run in the server's mount namespace. */
  setupScript?: string;
}

/** Starts a real sshd with one account, which exists only in the server's mount namespace. */
export async function startOpenSshServer(options: OpenSshOptions = {}) {
  requirePrograms(SSHD_PATH, options.loginShell ?? "/bin/bash");
  const {
    hostKeys = [generateKeyPair()],
    port = await findFreePort(),
    sftpCommand = "internal-sftp",
  } = options;
  const account = createTestAccount(options);
  const configPath = join(account.directoryPath, "sshd_config");
  const authorizedKeysPath = join(account.directoryPath, "authorized_keys");

  const configLines = [
    ...(options.configLines ?? []),
    ...hostKeys.map(({ path }) => `HostKey ${path}`),
    `ListenAddress ${LOOPBACK_ADDRESS}:${port}`,
    `AuthorizedKeysFile ${authorizedKeysPath} .ssh/authorized_keys`,
    `Subsystem sftp ${sftpCommand}`,
    "KbdInteractiveAuthentication no",
    "MaxStartups 100",
    "PidFile none",
    "PrintLastLog no",
    "PrintMotd no",
    "StrictModes no",
    "UsePAM yes",
  ];
  writeFileSync(configPath, configLines.join("\n"));
  writeFileSync(authorizedKeysPath, (options.authorizedKeys ?? []).join("\n"));

  // The private /run and /var/log keep login records out of this machine's own.
  const script = `${account.mountScript}
    mount -t tmpfs -o mode=755 tmpfs /run
    mount -t tmpfs tmpfs /var/log
    mkdir /run/sshd
    ${options.setupScript ?? ""}
    exec ${SSHD_PATH} -D -e -f ${configPath}`;
  const startDaemon = () => startNamespacedDaemon(script, /Server listening/);

  const [{ type, fingerprint }] = hostKeys;
  return {
    ...account,
    ...(await startDaemon()),
    startDaemon,
    port,
    hostKey: { type, fingerprint },
  };
}
