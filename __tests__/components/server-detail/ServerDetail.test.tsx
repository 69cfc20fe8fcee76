import { screen } from "@testing-library/react-native";
import { pressControl, renderApp } from "~/test/jest/render-app";
import { buildServer } from "~/test/test-services";

it("returns to the Dashboard after its server is deleted", async () => {
  await renderApp({ initialUrl: "/servers/web", servers: [buildServer({ id: "web" })] });
  await pressControl("More actions");
  await pressControl("Delete");

  await pressControl("Delete");

  expect(screen.getByText("Add your first server")).toBeOnTheScreen();
});
