import {
  buildCreateCommand,
  containerDraftSchema,
  EMPTY_CONTAINER_DRAFT,
} from "~/lib/docker/container-draft";

function parseDraft(fields) {
  return containerDraftSchema.safeParse({
    ...EMPTY_CONTAINER_DRAFT,
    image: "nginx:1.25",
    ...fields,
  });
}

function buildPort(host, container = "80") {
  return { host, container, isLoopbackOnly: false };
}

it.each([
  [{ startNow: false }, "docker create -- nginx:1.25"],
  [{ name: " web ", restart: "always" }, "docker run -d --name web --restart always -- nginx:1.25"],
  [{ ports: [buildPort("65535", "1")] }, "docker run -d -p 65535:1 -- nginx:1.25"],
  [
    { env: [{ key: "A", value: "it's $HOME" }] },
    "docker run -d -e 'A=it'\\''s $HOME' -- nginx:1.25",
  ],
  [
    { volumes: [{ host: "cache", container: "/a b:ro" }] },
    "docker run -d -v 'cache:/a b:ro' -- nginx:1.25",
  ],
])("builds the command for %j", (fields, expectedCommand) => {
  expect(buildCreateCommand(parseDraft(fields).data)).toBe(expectedCommand);
});

it.each([
  [{ image: "" }, "imageName"],
  [{ image: "--privileged" }, "imageName"],
  [{ image: "nginx sh" }, "imageName"],
  [{ image: "a".repeat(513) }, "tooLong"],
  [{ name: "-web" }, "containerName"],
  [{ ports: [buildPort("0")] }, "port"],
  [{ ports: [buildPort("80", "65536")] }, "port"],
  [{ ports: [buildPort("80"), buildPort("080", "81")] }, "repeatedValue"],
  [{ env: [{ key: "1A", value: "" }] }, "envKey"],
  [{ env: [{ key: "A", value: "\0" }] }, "envValue"],
  [{ volumes: [{ host: "~/data", container: "/data" }] }, "volumeSource"],
  [{ volumes: [{ host: "/a:/b", container: "/data" }] }, "volumeSource"],
  [{ volumes: [{ host: "/srv", container: "data" }] }, "volumeTarget"],
])("refuses draft %#", (fields, expectedMessage) => {
  expect(parseDraft(fields).error.issues[0].message).toBe(expectedMessage);
});
