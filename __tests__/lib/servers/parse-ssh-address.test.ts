import { parseSshAddress } from "~/lib/servers/parse-ssh-address";

it.each([
  [" nas ", { host: "nas" }],
  ["me@nas:2222", { host: "nas", port: "2222", username: "me" }],
  ["me@corp@nas", { host: "nas", username: "me@corp" }],
  ["2001:db8::1", { host: "2001:db8::1" }],
  ["[2001:db8::1]:22", { host: "2001:db8::1", port: "22" }],
  ["sftp://me@nas:2222/srv", { host: "nas", port: "2222", username: "me" }],
  ['$ ssh -i "my key.pem" me@nas', { host: "nas", username: "me" }],
  ["ssh nas -Ap2222 -l me", { host: "nas", port: "2222", username: "me" }],
  ["ssh -o Port=2222 nas", { host: "nas", port: "2222" }],
  ["ssh nas mkdir -p logs", { host: "nas" }],
])("parses %j", (text, expected) => {
  expect(parseSshAddress(text)).toEqual(expected);
});
