import type { PreviewApp } from "./preview-app";

async function openSegment(app: PreviewApp, segmentName: string): Promise<void> {
  await app.openPath("/servers/web-01");
  await app.pressControl(segmentName, "tab");
}

/** Each function opens one main screen, and resolves once its content has loaded. */
export const MAIN_SCREENS: Record<string, (app: PreviewApp) => Promise<void>> = {
  "First run": (app) => app.openPath("/?seed=false"),
  "Server form": (app) => app.openPath("/servers/new"),
  Snippets: (app) => app.openPath("/snippets"),
  Settings: (app) => app.openPath("/settings"),

  async Dashboard(app) {
    await app.openPath();
    await app.getText("Connection refused").waitFor();
    await app.getText("MB/s").waitFor();
  },

  async Overview(app) {
    await openSegment(app, "Overview");
    await app.getText("Interfaces").waitFor();
  },

  async Docker(app) {
    await openSegment(app, "Docker");
    await app.getText("postgres:17").waitFor();
  },

  async Files(app) {
    await app.openPath("/files");
    await app.getText("compose.yaml").waitFor();
  },

  async Terminal(app) {
    await openSegment(app, "Terminal");
    await app.getControl("Esc").click();
  },
};
