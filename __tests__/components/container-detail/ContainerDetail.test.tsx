import { screen } from "@testing-library/react-native";
import { createFakeDockerHost } from "~/test/fakes/fake-docker";
import { readInspectCapture } from "~/test/fixtures/docker-output";
import { advanceTime, pressControl } from "~/test/jest/render-app";
import { renderDockerSegment } from "~/test/jest/render-docker";

async function renderDetail(captureName = "web") {
  const host = await renderDockerSegment(createFakeDockerHost());
  host.commands.addResponse(/docker inspect/, { stdout: readInspectCapture(captureName) });
  host.commands.addResponse(/docker logs/, { stdout: "2027-01-08T21:17:05Z listening\n" });
  await pressControl(/nginx/);
  return host;
}

it.each([
  ["oom", /^It reached its 16 MB limit and was killed/],
  ["unhealthy", "probe failed"],
  ["web", "8080:80/tcp"],
  ["web", "listening"],
])("shows for the container %s: %s", async (captureName, expectedText) => {
  await renderDetail(captureName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("hides environment values until they are requested", async () => {
  await renderDetail();
  expect(screen.queryByText("/bin")).toBeNull();

  await pressControl("Show values");

  expect(screen.getByText("/bin")).toBeOnTheScreen();
});

it("returns to the list after removing the container", async () => {
  const host = await renderDetail();

  await pressControl("Remove");
  host.rows = [];
  await pressControl("Force remove");

  expect(screen.getByText("No containers yet")).toBeOnTheScreen();
});

it("says when another client has removed the container", async () => {
  const host = await renderDetail();

  host.rows = [];
  await advanceTime(6_000);

  expect(screen.getByText("Container not found")).toBeOnTheScreen();
});
