interface Decipher {
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
  setAutoPadding(isEnabled: boolean): unknown;
  setAuthTag?(tag: Uint8Array): unknown;
}

export interface PrivateKeyObject {
  asymmetricKeyType?: string;
  export(options: { format: "pem"; type: "pkcs1" | "sec1" }): string | Uint8Array;
  export(options: { format: "der"; type: "pkcs8" }): Uint8Array;
}

/** The functions that Node's `crypto` and react-native-quick-crypto have in common. */
export interface KeyCrypto {
  createDecipheriv(algorithm: string, key: Uint8Array, iv: Uint8Array): Decipher;
  createPrivateKey(input: { key: string; format: "pem"; passphrase?: string }): PrivateKeyObject;
}

/** Bytes are arrays of numbers, because the request crosses to a WebView as JSON. */
export interface BcryptParameters {
  passphrase: string;
  salt: number[];
  rounds: number;
  keyLength: number;
}

/** Runs `bcrypt_pbkdf`. On Hermes that takes seconds, so the app runs it in a WebView. */
export type DeriveBcryptKey = (parameters: BcryptParameters) => Promise<number[]>;
