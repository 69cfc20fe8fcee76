import type { PreviewApp } from "./preview-app";

export async function openDockerSegment(app: PreviewApp, serverName: string): Promise<void> {
  await app.openPath();
  await app.pressControl(new RegExp(serverName));
  await app.pressControl("Docker", "tab");
}
