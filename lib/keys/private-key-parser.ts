import { utils } from "ssh2";
import { sign } from "tweetnacl";
import { AppError, getErrorMessage } from "~/lib/errors/app-error";
import { calculateFingerprint } from "~/lib/ssh/fingerprint";
import { createOpenSshDecryptor } from "./decrypt-openssh-key";
import type { DeriveBcryptKey, KeyCrypto, PrivateKeyObject } from "./key-crypto";
import { type KeyFile, readKeyFile } from "./key-text";
import { formatEd25519Key, formatUnencryptedKey, parseOpenSshEnvelope } from "./openssh-format";
import { getKeyType, type SshKey } from "./ssh-key";
import { createWireReader } from "./ssh-wire";

export interface ParsedPrivateKey extends Pick<SshKey, "type" | "publicKey" | "fingerprint"> {
  /** Unencrypted, in a format that `SshClient` accepts. */
  privateKey: string;
  comment: string;
}

export interface PrivateKeyParser {
  /** An encrypted key fails with `passphraseRejected` when `passphrase` is absent or wrong. */
  parsePrivateKey(text: string, passphrase?: string | null): Promise<ParsedPrivateKey>;
}

function requirePassphrase(passphrase: string | null): string {
  if (!passphrase) throw new AppError("passphraseRejected", "the key needs a passphrase");
  return passphrase;
}

/** In PEM and PuTTY files, a wrong passphrase cannot be told from damaged ciphertext. */
function createParseError(error: unknown, passphrase: string | undefined): AppError {
  return new AppError(passphrase ? "passphraseRejected" : "keyDamaged", getErrorMessage(error));
}

function parseWithSsh2(text: string, passphrase?: string) {
  const key = utils.parseKey(text, passphrase);
  if (key instanceof Error) throw createParseError(key, passphrase);
  return key;
}

/** ssh2 cannot read PKCS#8, so each key type is written in a format that it can. */
function exportForSsh2(key: PrivateKeyObject): string {
  switch (key.asymmetricKeyType) {
    case "rsa":
      return String(key.export({ format: "pem", type: "pkcs1" }));
    case "ec":
      return String(key.export({ format: "pem", type: "sec1" }));
    case "ed25519":
      return formatEd25519Key(key.export({ format: "der", type: "pkcs8" }).slice(-sign.seedLength));
    case "dsa":
      throw new AppError("keyIsDsa", "asymmetricKeyType is dsa");
    default:
      throw new AppError("keyTypeUnsupported", `asymmetricKeyType is ${key.asymmetricKeyType}`);
  }
}

/** `crypto` is react-native-quick-crypto on the phone, and Node's module elsewhere. */
export function createPrivateKeyParser(
  crypto: KeyCrypto,
  deriveBcryptKey: DeriveBcryptKey
): PrivateKeyParser {
  const decryptPrivateSection = createOpenSshDecryptor(crypto, deriveBcryptKey);

  async function decryptOpenSshKey(base64: string, passphrase: string | null): Promise<string> {
    const envelope = parseOpenSshEnvelope(base64);
    // The public part is never encrypted, so an unsupported type fails before any prompt.
    getKeyType(createWireReader(envelope.publicKeyBlob).readText());

    const privateSection =
      envelope.cipherName === "none"
        ? envelope.privateSection
        : await decryptPrivateSection(envelope, requirePassphrase(passphrase));
    return formatUnencryptedKey(envelope.publicKeyBlob, privateSection);
  }

  function parseWithOpenSsl(text: string, passphrase: string | undefined): PrivateKeyObject {
    try {
      return crypto.createPrivateKey({ key: text, format: "pem", passphrase });
    } catch (error) {
      throw createParseError(error, passphrase);
    }
  }

  async function decryptKeyFile(keyFile: KeyFile, passphrase: string | null): Promise<string> {
    if (keyFile.format === "openssh") return decryptOpenSshKey(keyFile.base64, passphrase);

    const filePassphrase = keyFile.isEncrypted ? requirePassphrase(passphrase) : undefined;
    return keyFile.format === "pem"
      ? exportForSsh2(parseWithOpenSsl(keyFile.text, filePassphrase))
      : parseWithSsh2(keyFile.text, filePassphrase).getPrivatePEM();
  }

  return {
    async parsePrivateKey(text, passphrase = null) {
      const privateKey = await decryptKeyFile(readKeyFile(text), passphrase);
      const key = parseWithSsh2(privateKey);
      const publicKeyBlob = key.getPublicSSH();

      return {
        type: getKeyType(key.type),
        publicKey: `${key.type} ${publicKeyBlob.toString("base64")}`,
        fingerprint: await calculateFingerprint(publicKeyBlob),
        comment: key.comment,
        privateKey,
      };
    },
  };
}
