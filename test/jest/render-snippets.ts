import { act } from "@testing-library/react-native";
import { FakeCommands } from "~/test/fakes/fake-commands";
import { addSnippet } from "~/test/snippets";
import { buildServer } from "~/test/test-services";
import { flushUpdates, renderApp } from "./render-app";

function buildNamedServer(name: string, tags: string[] = []) {
  return buildServer({ id: name, name, host: `${name}.localhost`, tags });
}

/** Renders the Snippets tab with three servers, whose ids are their names, and one snippet for each argument. */
export async function renderSnippets(...snippetOverrides: object[]) {
  const servers = [
    buildNamedServer("db"),
    buildNamedServer("web-01", ["web"]),
    buildNamedServer("web-02", ["web"]),
  ];
  const app = await renderApp({ initialUrl: "/snippets", servers });
  act(() => snippetOverrides.forEach((overrides) => addSnippet(app.services, overrides)));
  await flushUpdates();

  return {
    ...app,
    commands: new FakeCommands(app.sshClient),
    getSnippets: () => app.services.snippetStore.getState().snippets,
  };
}
