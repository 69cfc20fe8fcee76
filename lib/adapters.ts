import type { ComponentType, Ref } from "react";
import type { DeriveBcryptKey } from "~/lib/keys/key-crypto";
import type { PrivateKeyParser } from "~/lib/keys/private-key-parser";
import type { LocalFiles } from "~/lib/local-files/local-files";
import type { SshClient } from "~/lib/ssh/ssh-client";

export type Unsubscribe = () => void;

/** Synchronous storage for everything that is not a secret. */
export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  deleteItem(key: string): void;
  deleteAllItems(): void;
  isEmpty(): boolean;
}

/** The platform's keychain. Keys must match `[\w.-]+`. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state, then every change, a switch between two networks included. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Reports each move to or from the background. The iOS state `inactive` is foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type BiometricKind = "faceId" | "touchId" | "generic";

export interface BiometricPrompt {
  promptMessage: string;
  cancelLabel: string;
  allowsDevicePasscode: boolean;
}

export interface Biometrics {
  /** Resolves to null when no biometrics are enrolled, or the app may not use them. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  hasDevicePasscode(): Promise<boolean>;
  /** Shows the system's prompt, and resolves to whether it confirmed the device's owner. */
  authenticate(prompt: BiometricPrompt): Promise<boolean>;
}

export interface PinCrypto {
  generateSalt(): string;
  /** Resolves to the digest in hexadecimal. */
  calculateSha256(text: string): Promise<string>;
}

export interface WebViewHandle {
  postMessage(message: string): void;
  requestFocus(): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  /** A page from `webview/generated/`. It can load nothing and navigate nowhere. */
  html: string;
  accessibilityLabel: string;
  onMessage(message: string): void;
}

/** Everything that touches the device. An entry point builds it and passes it to `registerApp`. */
export interface Adapters {
  sshClient: SshClient;
  createKeyParser(deriveBcryptKey: DeriveBcryptKey): PrivateKeyParser;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  localFiles: LocalFiles;
  networkMonitor: NetworkMonitor;
  appStateMonitor: AppStateMonitor;
  biometrics: Biometrics;
  pinCrypto: PinCrypto;
  /** While enabled, the app switcher shows none of the app's content. */
  setScreenPrivacy(isEnabled: boolean): Promise<void>;
  /** Returns the device's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  /** Fills its parent, and loads the page again when the OS ends the page's process. */
  WebView: ComponentType<WebViewProps>;
}
