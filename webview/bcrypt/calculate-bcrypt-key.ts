import { pbkdf } from "bcrypt-pbkdf";
import type { BcryptParameters } from "~/lib/keys/key-crypto";
import { encodeUtf8 } from "~/lib/text/utf8";

export function calculateBcryptKey(parameters: BcryptParameters): number[] {
  const passphrase = encodeUtf8(parameters.passphrase);
  const salt = Uint8Array.from(parameters.salt);
  const key = new Uint8Array(parameters.keyLength);

  pbkdf(passphrase, passphrase.length, salt, salt.length, key, key.length, parameters.rounds);
  return [...key];
}
