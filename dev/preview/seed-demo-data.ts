import type { Adapters } from "~/lib/adapters";
import { createServer } from "~/lib/servers/server";
import { DEFAULT_SNIPPET_SETTINGS } from "~/lib/snippets/snippet";
import { getTrustFields } from "~/lib/ssh/connect-to-server";
import { createServices } from "~/stores/create-services";
import { fetchBridgeSession } from "./bridge-client";
import { DEMO_SNIPPETS } from "./demo-snippets";

/** Saves the demo data through the app's own services. */
export async function seedDemoData(adapters: Adapters): Promise<void> {
  const { demoLogins } = await fetchBridgeSession();
  const services = createServices(adapters);
  services.settingsStore.getState().updateSettings({ isSetupComplete: true });

  for (const { password, hostKey, ...address } of demoLogins) {
    const server = createServer({
      ...address,
      authType: "password",
      keyId: null,
      pollSec: 2,
      jumpServerId: null,
      startupCommand: null,
    });
    await services.serverActions.saveServer(
      { ...server, ...getTrustFields(hostKey), id: address.name },
      { password, passphrase: null }
    );
  }
  for (const [id, settings] of Object.entries(DEMO_SNIPPETS)) {
    services.snippetStore.getState().saveSnippet({ ...DEFAULT_SNIPPET_SETTINGS, ...settings }, id);
  }
  services.dispose();
}
