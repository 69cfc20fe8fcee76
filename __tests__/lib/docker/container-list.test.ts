import {
  buildListItems,
  NO_CONTAINER_FILTER,
  selectGroupTargets,
} from "~/lib/docker/container-list";
import { parseContainers } from "~/lib/docker/parse-containers";
import { buildPsOutput } from "~/test/fixtures/docker-output";

const PROJECT_LABEL = "com.docker.compose.project=shop";
const CONTAINERS = parseContainers(
  buildPsOutput([
    { Names: "backup", Image: "restic" },
    {
      Names: "migrate",
      State: "exited",
      Labels: `${PROJECT_LABEL},com.docker.compose.oneoff=True`,
    },
    { Names: "api", State: "exited", Labels: PROJECT_LABEL },
    { Names: "web", Labels: `com.docker.compose.project.working_dir=/srv,${PROJECT_LABEL}` },
    { Names: "db", State: "exited", Labels: PROJECT_LABEL },
  ])
);

it.each([
  [{}, ["shop", "api", "db", "migrate", "web", null, "backup"]],
  [{ isRunningOnly: true }, ["shop", "web", null, "backup"]],
  [{ query: "RESTIC" }, [null, "backup"]],
])("groups the containers for the filter %j", (filter, expectedNames) => {
  const items = buildListItems(CONTAINERS, { ...NO_CONTAINER_FILTER, ...filter });

  expect(items.map((item) => item.container?.name ?? item.group.composeProject)).toEqual(
    expectedNames
  );
});

it("starts a project's stopped services oldest first, without one-off containers", () => {
  const [{ group }] = buildListItems(CONTAINERS, NO_CONTAINER_FILTER);

  expect(selectGroupTargets(group, "start").map(({ name }) => name)).toEqual(["db", "api"]);
});
