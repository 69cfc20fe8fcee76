import { poly1305 } from "@noble/ciphers/_poly1305.js";

interface Mac {
  update(data: Uint8Array): Mac;
  final(): Buffer;
}

/** Converts OpenSSL's names (`AES-128-GCM`, `SHA2-256`) to Node's (`aes-128-gcm`, `sha256`). */
export function normalizeAlgorithmNames(names: string[]): string[] {
  return names.map((name) => name.toLowerCase().replace("sha2-", "sha"));
}

/** Replaces the WebAssembly Poly1305 of ssh2, which Hermes cannot run. */
export function createPoly1305Mac(key: Uint8Array): Mac {
  const state = poly1305.create(key);
  const mac: Mac = {
    update(data) {
      state.update(data);
      return mac;
    },
    final: () => Buffer.from(state.digest()),
  };
  return mac;
}
