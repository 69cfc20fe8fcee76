// The format is specified in OpenSSH's PROTOCOL.key.
import { Buffer } from "buffer";
import { randomBytes, sign } from "tweetnacl";
import { AppError } from "~/lib/errors/app-error";
import { formatPem, OPENSSH_PEM_LABEL } from "./key-text";
import { createWireReader, encodeStrings, encodeUint32 } from "./ssh-wire";

const MAGIC = "openssh-key-v1\0";
const UNENCRYPTED_BLOCK_SIZE = 8;
const CHECK_LENGTH = 4;

export type OpenSshEnvelope = ReturnType<typeof parseOpenSshEnvelope>;

export function parseOpenSshEnvelope(base64: string) {
  const reader = createWireReader(Buffer.from(base64, "base64"));
  if (reader.readBytes(MAGIC.length).toString() !== MAGIC) {
    throw new AppError("keyDamaged", "the key does not start with openssh-key-v1");
  }

  const cipherName = reader.readText();
  const kdfName = reader.readText();
  const kdfOptions = reader.readString();
  const keyCount = reader.readUint32();
  if (keyCount !== 1) throw new AppError("keyDamaged", `keyCount is ${keyCount}, expected 1`);

  return {
    cipherName,
    kdfName,
    kdfOptions,
    publicKeyBlob: reader.readString(),
    privateSection: reader.readString(),
    /** An authenticated cipher's tag follows the private section. */
    readAuthTag: reader.readBytes,
  };
}

/** A private section starts with one random number twice, which a wrong passphrase garbles. */
export function hasMatchingCheckNumbers(privateSection: Uint8Array): boolean {
  const reader = createWireReader(privateSection);
  const firstNumber = reader.readUint32();
  return firstNumber === reader.readUint32();
}

export function formatUnencryptedKey(publicKeyBlob: Uint8Array, privateSection: Uint8Array) {
  const bytes = Buffer.concat([
    Buffer.from(MAGIC),
    encodeStrings("none", "none", ""),
    encodeUint32(1),
    encodeStrings(publicKeyBlob, privateSection),
  ]);
  return formatPem(OPENSSH_PEM_LABEL, bytes.toString("base64"));
}

/** Returns the unencrypted OpenSSH private key for a 32-byte Ed25519 seed. */
export function formatEd25519Key(seed: Uint8Array): string {
  const { publicKey, secretKey } = sign.keyPair.fromSeed(new Uint8Array(seed));
  const publicKeyBlob = encodeStrings("ssh-ed25519", publicKey);
  const checkNumber = Buffer.from(randomBytes(CHECK_LENGTH));
  const comment = "";
  const fields = Buffer.concat([
    checkNumber,
    checkNumber,
    publicKeyBlob,
    encodeStrings(secretKey, comment),
  ]);

  const paddedLength = Math.ceil(fields.length / UNENCRYPTED_BLOCK_SIZE) * UNENCRYPTED_BLOCK_SIZE;
  const padding = Array.from({ length: paddedLength - fields.length }, (_, index) => index + 1);
  return formatUnencryptedKey(publicKeyBlob, Buffer.concat([fields, Buffer.from(padding)]));
}

export function generateEd25519Key(): string {
  return formatEd25519Key(randomBytes(sign.seedLength));
}
