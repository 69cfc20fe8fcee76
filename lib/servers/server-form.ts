import { z } from "zod";
import { createIntegerField, portField, reportAs } from "~/lib/validation/fields";
import { DEFAULT_SSH_PORT, type Server, type ServerSettings } from "./server";
import type { ServerSecret } from "./server-secret";

const MAX_NAME_LENGTH = 100;
const MAX_HOSTNAME_LENGTH = 253;
const MAX_USERNAME_LENGTH = 255;
const MAX_SECRET_LENGTH = 1024;
const MAX_TAG_LENGTH = 40;
const MAX_TAG_COUNT = 20;
const MAX_STARTUP_COMMAND_LENGTH = 2000;

export const TMUX_STARTUP_COMMAND = "tmux new-session -A -s hostglass";

/** Underscores are not valid in DNS host names, but home routers and Docker assign them. */
const HOSTNAME_LABEL_PATTERN = /^\w(?:[\w-]{0,61}\w)?$/;
const IPV6_ZONE_PATTERN = /%[\w.-]+$/;

const ipv4Schema = z.ipv4();
const ipv6Schema = z.ipv6();

function isValidHost(host: string): boolean {
  if (host.length > MAX_HOSTNAME_LENGTH) return false;
  if (host.includes(":")) return ipv6Schema.safeParse(host.replace(IPV6_ZONE_PATTERN, "")).success;
  if (/^[\d.]+$/.test(host)) return ipv4Schema.safeParse(host).success;

  const labels = host.replace(/\.$/, "").split(".");
  return labels.every((label) => HOSTNAME_LABEL_PATTERN.test(label));
}

export const pollSecField = createIntegerField(2, 60, "pollSec");

const tagField = z
  .string()
  .trim()
  .min(1, reportAs("required"))
  .max(MAX_TAG_LENGTH, reportAs("tooLong"));

export const tagsField = z.array(tagField).max(MAX_TAG_COUNT, reportAs("tagCount"));

const secretField = z.string().max(MAX_SECRET_LENGTH, reportAs("tooLong"));

export const startupCommandField = z
  .string()
  .trim()
  .max(MAX_STARTUP_COMMAND_LENGTH, reportAs("tooLong"));

/** The rules of each field. An imported server may use a key without naming one. */
export const serverFieldsSchema = z.object({
  name: z.string().trim().max(MAX_NAME_LENGTH, reportAs("tooLong")),
  host: z.string().trim().refine(isValidHost, reportAs("host")),
  port: portField,
  username: z
    .string()
    .trim()
    .min(1, reportAs("username"))
    .max(MAX_USERNAME_LENGTH, reportAs("tooLong")),
  authType: z.enum(["password", "key"]),
  keyId: z.string().nullable(),
  password: secretField,
  passphrase: secretField,
  tags: tagsField,
  pollSec: pollSecField,
  jumpServerId: z.string().nullable(),
  startupCommand: startupCommandField,
});

export const serverFormSchema = serverFieldsSchema.refine(
  ({ authType, keyId }) => authType !== "key" || keyId !== null,
  // `when` reports the missing key together with the errors of other fields.
  { ...reportAs("key"), path: ["keyId"], when: () => true }
);

export type ServerFormInput = z.input<typeof serverFormSchema>;
export type ServerFormOutput = z.output<typeof serverFormSchema>;

export function createServerFormInput(
  server: Partial<Server> & Pick<Server, "pollSec">,
  secret: ServerSecret
): ServerFormInput {
  return {
    name: server.name ?? "",
    host: server.host ?? "",
    port: String(server.port ?? DEFAULT_SSH_PORT),
    username: server.username ?? "",
    authType: server.authType ?? "password",
    keyId: server.keyId ?? null,
    password: secret.password ?? "",
    passphrase: secret.passphrase ?? "",
    tags: server.tags ?? [],
    pollSec: String(server.pollSec),
    jumpServerId: server.jumpServerId ?? null,
    startupCommand: server.startupCommand ?? "",
  };
}

/** Separates the secret from the settings, and drops the fields of the unused auth type. */
export function splitServerFormOutput(output: ServerFormOutput) {
  const { password, passphrase, ...fields } = output;
  const usesKey = fields.authType === "key";

  const settings: ServerSettings = {
    ...fields,
    name: fields.name || fields.host.slice(0, MAX_NAME_LENGTH),
    keyId: usesKey ? fields.keyId : null,
    startupCommand: fields.startupCommand || null,
  };
  const secret: ServerSecret = usesKey
    ? { password: null, passphrase: passphrase || null }
    : { password: password || null, passphrase: null };
  return { settings, secret };
}
