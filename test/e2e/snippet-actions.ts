import type { TFunction } from "i18next";
import type { PreviewApp } from "./preview-app";

export async function openSnippetsTab(app: PreviewApp, t: TFunction): Promise<void> {
  await app.pressControl(t("tabs.snippets"), "tab");
}

/** Saves a snippet through the form. The Snippets tab must be open. */
export async function createSnippet(
  app: PreviewApp,
  t: TFunction,
  title: string,
  command: string
): Promise<void> {
  await app.pressControl(t("snippets.new"));
  await app.fillField(t("snippets.form.title"), title);
  await app.fillField(t("snippets.form.command"), command);
  await app.pressControl(t("common.save"));
}

/** Runs a snippet that has no default server. */
export async function runSnippet(
  app: PreviewApp,
  t: TFunction,
  title: string,
  serverNames: string[]
): Promise<void> {
  await app.pressControl(t("snippets.runNamed", { title }));
  for (const name of serverNames) await app.pressControl(new RegExp(name), "checkbox");
  await app.pressControl(t("snippets.targets.run", { count: serverNames.length }));
  await app.pressControl(t("snippets.confirm.action"));
}
