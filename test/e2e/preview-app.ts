import { type BrowserContext, type Page, test as baseTest } from "@playwright/test";
import type { BridgeSession } from "~/dev/bridge/bridge-server";
import { getDevPorts } from "~/dev/ports";
import { createI18n } from "~/lib/i18n/create-i18n";
import { selectLanguage } from "~/lib/i18n/languages";
import type { Server } from "~/lib/servers/server";

type Role = Parameters<Page["getByRole"]>[0];

/** Longer than a sheet's or a screen's entry animation. */
const ANIMATION_DURATION_MS = 500;

function createPreviewApp(page: Page, context: BrowserContext, screenshotDirectory: string) {
  function getControl(name: string | RegExp, role: Role = "button") {
    return page.getByRole(role, { name, exact: true }).last();
  }

  async function fetchDemoLogin(serverName: string) {
    const { bridge, preview } = getDevPorts();
    const response = await context.request.get(`http://127.0.0.1:${bridge}/`, {
      headers: { origin: `http://localhost:${preview}` },
    });
    const { demoLogins }: BridgeSession = await response.json();

    const login = demoLogins.find(({ name }) => name === serverName);
    if (!login) throw new Error(`no demo server has the name ${serverName}`);
    return login;
  }

  async function openPath(path = "/"): Promise<void> {
    // At "/", the app would open the tab that the previous page load ended on.
    if (page.url() !== "about:blank") {
      await page.evaluate(() => localStorage.removeItem("store.lastTab"));
    }
    await page.goto(path);
    await page.getByRole("heading").first().waitFor();
  }

  return {
    getControl,
    fetchDemoLogin,
    openPath,
    /** Screens below the current one stay in the DOM, so this matches visible text only. */
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last(),
    pressControl: (name: string | RegExp, role?: Role) => getControl(name, role).click(),
    fillField: (label: string, text: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),

    /** Changes stored servers by id, which for a demo server is its name, and restarts the app. */
    async updateStoredServers(changesById: Record<string, Partial<Server>>): Promise<void> {
      // The running app would save its own server list over the change.
      await page.goto("/metadata.json");
      await page.evaluate((changes) => {
        const document: { data: Server[] } = JSON.parse(
          localStorage.getItem("store.servers") ?? ""
        );
        document.data = document.data.map((server) => ({ ...server, ...changes[server.id] }));
        localStorage.setItem("store.servers", JSON.stringify(document));
      }, changesById);
      await openPath();
    },

    async saveScreenshot(name: string): Promise<void> {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `${screenshotDirectory}/${name}.png` });
    },
  };
}

export type PreviewApp = ReturnType<typeof createPreviewApp>;

/** Playwright's `test`, with `app` to drive the preview and `t` for texts in the project's locale. */
export const test = baseTest.extend<{ app: PreviewApp; t: ReturnType<typeof createI18n>["t"] }>({
  app: async ({ page, context }, provide, { project }) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));

    await provide(createPreviewApp(page, context, `build/screenshots/${project.name}`));
    baseTest.expect(pageErrors).toEqual([]);
  },
  t: ({ locale }, provide) => provide(createI18n(selectLanguage([locale ?? "en"])).t),
});
