import { classifyTransportError } from "~/lib/ssh/ssh2-errors";

it.each([
  ['Unable to resolve host "nas.local": No address associated with hostname', "hostNotFound"],
  ["nodename nor servname provided, or not known", "hostNotFound"],
  [
    "failed to connect to /192.0.2.1 (port 22) after 10000ms: isConnected failed: ECONNREFUSED",
    "refused",
  ],
  ["Connection refused", "refused"],
  [
    "failed to connect to /192.0.2.1 (port 22) from /192.0.2.2 (port 4000) after 10000ms",
    "timeout",
  ],
  ["Attempt to connect to host timed out", "timeout"],
  ["No route to host", "noRouteToHost"],
  ["Network is unreachable", "networkUnreachable"],
  ["Socket closed by remote peer", "disconnected"],
])("classifies the native message %j as %s", (message, expectedCode) => {
  expect(classifyTransportError(new Error(message)).code).toBe(expectedCode);
});
