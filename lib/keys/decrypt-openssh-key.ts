import { Buffer } from "buffer";
import { AppError } from "~/lib/errors/app-error";
import type { DeriveBcryptKey, KeyCrypto } from "./key-crypto";
import { hasMatchingCheckNumbers, type OpenSshEnvelope } from "./openssh-format";
import { createWireReader } from "./ssh-wire";

/** `ssh-keygen` defaults to 16 or 24 rounds. A round takes about 10 ms. */
const MAX_BCRYPT_ROUNDS = 2000;

const AES_CIPHER_PATTERN = /^aes(128|192|256)-(ctr|cbc|gcm)(?:@openssh\.com)?$/;
const AES_BLOCK_LENGTH = 16;
const GCM_IV_LENGTH = 12;

function parseEncryption({ cipherName, kdfName, kdfOptions }: OpenSshEnvelope) {
  const [, keyBits, mode] = AES_CIPHER_PATTERN.exec(cipherName) ?? [];
  const optionReader = createWireReader(kdfOptions);
  const salt = [...optionReader.readString()];
  const rounds = optionReader.readUint32();
  if (!mode || kdfName !== "bcrypt" || rounds > MAX_BCRYPT_ROUNDS) {
    const message = `cipher is ${cipherName}, KDF is ${kdfName} with ${rounds} rounds`;
    throw new AppError("keyEncryptionUnsupported", message);
  }

  const isGcm = mode === "gcm";
  return {
    algorithm: `aes-${keyBits}-${mode}`,
    isGcm,
    keyLength: Number(keyBits) / 8,
    ivLength: isGcm ? GCM_IV_LENGTH : AES_BLOCK_LENGTH,
    salt,
    rounds,
  };
}

export function createOpenSshDecryptor(crypto: KeyCrypto, deriveBcryptKey: DeriveBcryptKey) {
  return async function decryptPrivateSection(
    envelope: OpenSshEnvelope,
    passphrase: string
  ): Promise<Uint8Array> {
    const { algorithm, isGcm, keyLength, ivLength, salt, rounds } = parseEncryption(envelope);
    const keyAndIv = Uint8Array.from(
      await deriveBcryptKey({ passphrase, salt, rounds, keyLength: keyLength + ivLength })
    );

    const decipher = crypto.createDecipheriv(
      algorithm,
      keyAndIv.slice(0, keyLength),
      keyAndIv.slice(keyLength)
    );
    if (isGcm) decipher.setAuthTag?.(new Uint8Array(envelope.readAuthTag(AES_BLOCK_LENGTH)));
    else decipher.setAutoPadding(false);

    const plaintext = Buffer.from(decipher.update(new Uint8Array(envelope.privateSection)));
    if (!hasMatchingCheckNumbers(plaintext)) {
      throw new AppError("passphraseRejected", "the decrypted check numbers differ");
    }
    return Buffer.concat([plaintext, Buffer.from(decipher.final())]);
  };
}
