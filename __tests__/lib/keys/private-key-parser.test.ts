import { generateKeyPairSync } from "node:crypto";
import { formatPem, OPENSSH_PEM_LABEL } from "~/lib/keys/key-text";
import { formatEd25519Key, formatUnencryptedKey } from "~/lib/keys/openssh-format";
import { encodeStrings, encodeUint32 } from "~/lib/keys/ssh-wire";
import { generateEncryptedKey, TEST_PASSPHRASE } from "~/test/fixtures/private-keys";
import { buildPuttyKey } from "~/test/fixtures/putty-key";
import { createNodeKeyParser } from "~/test/node-key-parser";

const { parsePrivateKey } = createNodeKeyParser();

/** Test 1 of RFC 8032, section 7.1. */
const RFC_SEED = "9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60";
const RFC_PUBLIC_KEY = "d75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a";
const OPENSSH_KEY = formatEd25519Key(Buffer.from(RFC_SEED, "hex"));

const KEY_OBJECTS = {
  rsa: generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey,
  ecdsa: generateKeyPairSync("ec", { namedCurve: "P-384" }).privateKey,
  ed25519: generateKeyPairSync("ed25519").privateKey,
  dsa: generateKeyPairSync("dsa", { modulusLength: 1024 }).privateKey,
  ed448: generateKeyPairSync("ed448").privateKey,
};

function exportPem(keyType, type, cipher) {
  const encryption = cipher && { cipher, passphrase: TEST_PASSPHRASE };
  return KEY_OBJECTS[keyType].export({ format: "pem", type, ...encryption });
}

function buildKeyWithAlgorithm(algorithm) {
  return formatUnencryptedKey(encodeStrings(algorithm), Buffer.alloc(8));
}

function buildKeyWithEncryption(cipherName, rounds) {
  const kdfOptions = Buffer.concat([encodeStrings("salt"), encodeUint32(rounds)]);
  const bytes = Buffer.concat([
    Buffer.from("openssh-key-v1\0"),
    encodeStrings(cipherName, "bcrypt", kdfOptions),
    encodeUint32(1),
    encodeStrings(encodeStrings("ssh-ed25519"), Buffer.alloc(16)),
  ]);
  return formatPem(OPENSSH_PEM_LABEL, bytes.toString("base64"));
}

it("derives the public key of RFC 8032 from its seed", async () => {
  const { publicKey } = await parsePrivateKey(OPENSSH_KEY);

  const blob = Buffer.from(publicKey.split(" ")[1], "base64");
  expect(blob.subarray(-32).toString("hex")).toBe(RFC_PUBLIC_KEY);
});

it.each([
  ["rsa", "pkcs1", null],
  ["rsa", "pkcs1", "aes-128-cbc"],
  ["rsa", "pkcs8", "aes-256-cbc"],
  ["ecdsa", "sec1", "des-ede3-cbc"],
  ["ecdsa", "pkcs8", null],
  ["ed25519", "pkcs8", null],
  ["ed25519", "pkcs8", "aes-256-cbc"],
])("reads %s as %s with the cipher %s", async (keyType, encoding, cipher) => {
  const key = await parsePrivateKey(exportPem(keyType, encoding, cipher), TEST_PASSPHRASE);

  expect(key.type).toBe(keyType);
});

it.each(["aes256-ctr", "aes128-cbc", "aes256-gcm@openssh.com"])(
  "decrypts an OpenSSH key with %s",
  async (cipher) => {
    const { privateKey, publicKey } = generateEncryptedKey({ cipher });

    expect(await parsePrivateKey(privateKey, TEST_PASSPHRASE)).toMatchObject({ publicKey });
  }
);

it("reads a PuTTY version 2 RSA key", async () => {
  const { fingerprint } = await parsePrivateKey(exportPem("rsa", "pkcs1"));

  expect(await parsePrivateKey(buildPuttyKey(KEY_OBJECTS.rsa))).toMatchObject({ fingerprint });
});

describe.each([
  ["an OpenSSH key", OPENSSH_KEY],
  ["a PEM key with AES", exportPem("rsa", "pkcs1", "aes-128-cbc")],
  ["a PEM key with 3DES", exportPem("ecdsa", "sec1", "des-ede3-cbc")],
])("the fingerprint of %s", (_name, text) => {
  it.each([
    ["CRLF", text.replaceAll("\n", "\r\n")],
    ["a BOM", `\ufeff${text}`],
    ["indentation", text.replace(/^/gm, "    ")],
    ["spaces for newlines", text.replaceAll("\n", " ")],
    ["no newlines", text.replaceAll("\n", "")],
    ["escaped newlines", JSON.stringify(text)],
    ["no-break spaces", text.replaceAll(" ", "\u00a0")],
    ["a shell prompt around it", `$ cat id\n${text}$ `],
  ])("is the same with %s", async (_variant, variantText) => {
    const { fingerprint } = await parsePrivateKey(text, TEST_PASSPHRASE);

    expect(await parsePrivateKey(variantText, TEST_PASSPHRASE)).toMatchObject({ fingerprint });
  });
});

describe.each([
  ["OpenSSH", generateEncryptedKey().privateKey],
  ["OpenSSH with GCM", generateEncryptedKey({ cipher: "aes256-gcm@openssh.com" }).privateKey],
  ["PEM", exportPem("rsa", "pkcs1", "aes-128-cbc")],
  ["PKCS#8", exportPem("ed25519", "pkcs8", "aes-256-cbc")],
])("an encrypted %s key", (_format, text) => {
  it.each([null, "wrong"])("rejects the passphrase %s", async (passphrase) => {
    await expect(parsePrivateKey(text, passphrase)).rejects.toMatchObject({
      code: "passphraseRejected",
    });
  });
});

it.each([
  ["a public key line", "keyIsPublic", "ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAIA me@laptop"],
  ["a PEM public key", "keyIsPublic", formatPem("PUBLIC KEY", "AAAA")],
  ["an RFC 4716 public key", "keyIsPublic", "---- BEGIN SSH2 PUBLIC KEY ----"],
  ["an OpenSSH DSA key", "keyIsDsa", buildKeyWithAlgorithm("ssh-dss")],
  ["a PEM DSA key", "keyIsDsa", formatPem("DSA PRIVATE KEY", "AAAA")],
  ["a PKCS#8 DSA key", "keyIsDsa", exportPem("dsa", "pkcs8")],
  ["a FIDO key", "keyIsFido", buildKeyWithAlgorithm("sk-ssh-ed25519@openssh.com")],
  ["a PuTTY version 3 key", "keyIsPutty", "PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none"],
  ["an Ed448 key", "keyTypeUnsupported", exportPem("ed448", "pkcs8")],
  ["a 3DES OpenSSH key", "keyEncryptionUnsupported", buildKeyWithEncryption("3des-cbc", 16)],
  ["a million rounds", "keyEncryptionUnsupported", buildKeyWithEncryption("aes256-ctr", 1e6)],
  ["a key without its last line", "keyDamaged", OPENSSH_KEY.slice(0, -40)],
  ["a key that lacks a line", "keyDamaged", OPENSSH_KEY.split("\n").toSpliced(4, 1).join("\n")],
  ["other text", "keyUnrecognized", "hello"],
  ["text over the limit", "keyUnrecognized", OPENSSH_KEY.padEnd(70_000)],
])("refuses %s as %s", async (_name, code, text) => {
  await expect(parsePrivateKey(text, TEST_PASSPHRASE)).rejects.toMatchObject({ code });
});
