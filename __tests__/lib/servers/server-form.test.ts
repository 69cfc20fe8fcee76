import {
  createServerFormInput,
  serverFormSchema,
  splitServerFormOutput,
} from "~/lib/servers/server-form";
import { getValidationMessage } from "~/lib/validation/fields";
import { buildServer, TEST_SECRET } from "~/test/test-services";

const VALID_INPUT = createServerFormInput(buildServer(), TEST_SECRET);

function splitInput(changes) {
  return splitServerFormOutput(serverFormSchema.parse({ ...VALID_INPUT, ...changes }));
}

it.each([
  { host: "nas" },
  { host: " my_router.lan. " },
  { host: "192.0.2.1" },
  { host: "2001:db8::1" },
  { host: "fe80::1%en0" },
  { port: "1" },
  { port: "65535" },
  { pollSec: "2" },
  { pollSec: "60" },
  { password: "" },
])("accepts %j", (changes) => {
  expect(getValidationMessage(serverFormSchema, { ...VALID_INPUT, ...changes })).toBeUndefined();
});

it.each([
  [{ host: "" }, "host"],
  [{ host: "a b" }, "host"],
  [{ host: "-oProxyCommand" }, "host"],
  [{ host: "192.0.2.256" }, "host"],
  [{ host: "a..b" }, "host"],
  [{ port: "0" }, "port"],
  [{ port: "65536" }, "port"],
  [{ port: "2e1" }, "port"],
  [{ username: " " }, "username"],
  [{ pollSec: "1" }, "pollSec"],
  [{ pollSec: "61" }, "pollSec"],
  [{ authType: "key" }, "key"],
])("refuses %j", (changes, expected) => {
  expect(getValidationMessage(serverFormSchema, { ...VALID_INPUT, ...changes })).toBe(expected);
});

it("names a server by its host when the name is empty", () => {
  expect(splitInput({ name: " " }).settings.name).toBe("web-01.localhost");
});

it("keeps the spaces of a password", () => {
  expect(splitInput({ password: " a " }).secret.password).toBe(" a ");
});

it("drops the password of a server that uses a key", () => {
  const { secret } = splitInput({ authType: "key", keyId: "k", passphrase: "p" });

  expect(secret).toEqual({ password: null, passphrase: "p" });
});

it("drops the key and the passphrase of a server that uses a password", () => {
  expect(splitInput({ keyId: "k", passphrase: "p" })).toMatchObject({
    settings: { keyId: null },
    secret: { passphrase: null },
  });
});
