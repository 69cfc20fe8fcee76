import type { PreviewApp } from "./preview-app";

/** Opens a server's Overview, and presses the row whose text contains `rowText`. */
export async function openFromOverview(
  app: PreviewApp,
  serverName: string,
  rowText: string
): Promise<void> {
  await app.openPath();
  await app.pressControl(new RegExp(serverName));
  await app.pressControl(new RegExp(rowText));
}
