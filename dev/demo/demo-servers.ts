import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { utils } from "ssh2";
import { parseHostKey } from "~/lib/ssh/ssh2-host-key";
import type { SshLogin } from "~/test/servers/ssh-login";
import { parseTestKey, startSshServer } from "~/test/servers/ssh2-server";
import { createDemoHome } from "./demo-home";
import { DEMO_HOSTS } from "./host-profiles";
import { createSessionHandler } from "./serve-session";

const CREDENTIALS_PATH = join(__dirname, "../.local/demo-credentials.json");

export interface DemoLogin extends SshLogin {
  name: string;
  host: string;
  tags: string[];
}

/** The demo servers run commands as the developer, so each checkout generates its own password. */
function loadCredentials(): { password: string; hostPrivateKey: string } {
  if (!existsSync(CREDENTIALS_PATH)) {
    const password = randomBytes(12).toString("base64url");
    const hostPrivateKey = utils.generateKeyPairSync("ed25519").private;
    mkdirSync(dirname(CREDENTIALS_PATH), { recursive: true });
    writeFileSync(CREDENTIALS_PATH, JSON.stringify({ password, hostPrivateKey }), { mode: 0o600 });
  }
  return JSON.parse(readFileSync(CREDENTIALS_PATH, "utf8"));
}

/** Starts the demo servers on consecutive loopback ports. */
export async function startDemoServers(firstPort: number): Promise<DemoLogin[]> {
  const { password, hostPrivateKey } = loadCredentials();
  const hostKey = await parseHostKey(parseTestKey(hostPrivateKey).getPublicSSH());

  return Promise.all(
    DEMO_HOSTS.map(async (host, index) => {
      const { name, username, tags, isDown } = host;
      const port = firstPort + index;
      const homeDirectory = createDemoHome();
      if (!isDown) {
        await startSshServer({
          port,
          password,
          hostPrivateKey,
          authorizedKeysPath: join(homeDirectory, ".ssh/authorized_keys"),
          handleSession: createSessionHandler(host, homeDirectory),
        });
      }
      return { name, host: `${name}.localhost`, port, username, password, hostKey, tags };
    })
  );
}
