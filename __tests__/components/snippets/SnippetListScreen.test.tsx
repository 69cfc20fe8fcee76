import { screen } from "@testing-library/react-native";
import { fillField, pressControl } from "~/test/jest/render-app";
import { renderSnippets } from "~/test/jest/render-snippets";

it("adds templates from the empty state, one tap each", async () => {
  const { getSnippets } = await renderSnippets();
  expect(screen.getByText("No snippets yet")).toBeOnTheScreen();

  await pressControl("Add Uptime");
  await pressControl("Add Disk usage");

  expect(getSnippets().map(({ command }) => command)).toEqual(["df -h", "uptime"]);
});

it("saves every field of a new snippet, with confirmation on", async () => {
  const { getSnippets } = await renderSnippets({ title: "Who", command: "who" });
  await pressControl("New snippet");
  await fillField("Title", "Deploy");
  await fillField("Command", "cd /srv\n./deploy.sh");
  await pressControl(/Default server/);
  await pressControl(/web-02/, "radio");
  await pressControl("Run with sudo", "switch");

  await pressControl("Save");

  expect(getSnippets()[0]).toMatchObject({
    title: "Deploy",
    command: "cd /srv\n./deploy.sh",
    defaultServerId: "web-02",
    confirm: true,
    usesSudo: true,
  });
  expect(screen.getByRole("button", { name: "Run Deploy" })).toBeOnTheScreen();
});

describe("the menu", () => {
  async function selectMenuItem(label) {
    const app = await renderSnippets({});
    await pressControl("Actions for Uptime");
    await pressControl(label);
    return app;
  }

  it("shows an error for an empty command, and saves nothing", async () => {
    const { getSnippets } = await selectMenuItem("Edit");
    await fillField("Command", " ");

    await pressControl("Save");

    expect(screen.getByText("Fill in this field.")).toBeOnTheScreen();
    expect(getSnippets()).toMatchObject([{ command: "uptime" }]);
  });

  it("asks before it discards an edit", async () => {
    await selectMenuItem("Edit");
    await fillField("Command", "w");

    await pressControl("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("duplicates a snippet", async () => {
    const { getSnippets } = await selectMenuItem("Duplicate");

    await pressControl("Save");

    expect(getSnippets().map(({ title }) => title)).toEqual(["Uptime", "Uptime copy"]);
  });

  it("deletes a snippet after a confirmation that names it", async () => {
    const { getSnippets } = await selectMenuItem("Delete");
    expect(screen.getByText("Delete “Uptime”?")).toBeOnTheScreen();

    await pressControl("Delete");

    expect(getSnippets()).toEqual([]);
  });
});

it("searches in commands", async () => {
  await renderSnippets({}, { title: "Web logs", command: "tail /var/log/nginx/error.log" });
  await pressControl("Search");

  await fillField("Search snippets", "NGINX");

  expect(screen.getByText("Web logs")).toBeOnTheScreen();
  expect(screen.queryByText("Uptime")).toBeNull();
});
