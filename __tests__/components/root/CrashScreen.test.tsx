import { act, screen } from "@testing-library/react-native";
import { pressControl, renderApp } from "~/test/jest/render-app";
import { buildServer } from "~/test/test-services";

it("returns to the Dashboard after a render error and a restart", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const server = buildServer();
  const { services } = await renderApp({ servers: [server] });
  await act(async () => services.metricsStores.getStore(server.id).setState({ latestSample: {} }));

  await pressControl("Restart");

  expect(screen.getByText("web-01")).toBeOnTheScreen();
});
