import { execFileSync } from "node:child_process";
import { copyFileSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { requirePrograms, startNamespacedDaemon } from "./namespaced-daemon";
import { findFreePort, LOOPBACK_ADDRESS } from "./sockets";
import { describePublicKey } from "./ssh-keygen";
import { createTestAccount } from "./test-account";

const DROPBEAR_PATH = "/usr/sbin/dropbear";
const BUSYBOX_PATH = "/bin/busybox";

/** Starts a router-like host: Dropbear, only BusyBox commands, and no SFTP server. */
export async function startDropbearServer() {
  requirePrograms(DROPBEAR_PATH, BUSYBOX_PATH);
  const account = createTestAccount({ loginShell: "/bin/sh" });
  const port = await findFreePort();
  const keyPath = join(account.directoryPath, "host_key");
  const busyboxCopyPath = join(account.directoryPath, "busybox");
  const binDirectory = join(account.directoryPath, "bin");

  const keygenOutput = execFileSync("dropbearkey", ["-t", "ed25519", "-f", keyPath], {
    stdio: "pipe",
  }).toString();
  const [publicKey = ""] = /^ssh-ed25519 .*/m.exec(keygenOutput) ?? [];
  mkdirSync(binDirectory);
  copyFileSync(BUSYBOX_PATH, busyboxCopyPath);
  execFileSync(busyboxCopyPath, ["--install", "-s", binDirectory]);

  const script = `${account.mountScript}
    for directory in /run /var/log /usr/lib/openssh; do mount -t tmpfs tmpfs $directory; done
    mount --bind ${binDirectory} /usr/bin
    exec ${DROPBEAR_PATH} -F -E -m -p ${LOOPBACK_ADDRESS}:${port} -r ${keyPath}`;
  const daemon = await startNamespacedDaemon(script, /Not backgrounding/);
  return { ...account, ...daemon, port, hostKey: describePublicKey(publicKey) };
}
