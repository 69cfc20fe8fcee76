import type { Page } from "@playwright/test";

/** Closes the preview, and replaces its servers with `serverCount` copies of the first one. */
export async function replicateFirstServer(page: Page, serverCount: number): Promise<void> {
  await page.goto(new URL("/metadata.json", page.url()).href);
  await page.evaluate((length) => {
    const {
      version,
      data: [server],
    } = JSON.parse(localStorage.getItem("store.servers") ?? "");
    const secretKey =
      Object.keys(localStorage).find(
        (key) => key.startsWith("secret.") && key.endsWith(server.id)
      ) ?? "";

    const data = Array.from({ length }, (_, index) => {
      const id = `node-${index + 1}`;
      localStorage.setItem(secretKey.replace(server.id, id), localStorage.getItem(secretKey) ?? "");
      return { ...server, id, name: id };
    });
    localStorage.setItem("store.servers", JSON.stringify({ version, data }));
  }, serverCount);
}
