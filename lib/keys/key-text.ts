import { AppError } from "~/lib/errors/app-error";

/** The text of a 16384-bit RSA key has about 13,000 characters. */
export const MAX_KEY_TEXT_LENGTH = 64 * 1024;

const PEM_PATTERN = /-----BEGIN ([A-Z ]{0,20}PRIVATE KEY)-----([\s\S]*?)-----END \1-----/;
/** The cipher determines the IV's length, which separates it from a body on the same line. */
const PEM_ENCRYPTION_PATTERN =
  /^Proc-Type:4,ENCRYPTEDDEK-Info:(DES[\w-]+,[\dA-F]{16}|[\w-]+,[\dA-F]{32})/i;
/** Whitespace, and the escaped line breaks of a key that was copied from JSON or an env file. */
const SEPARATOR_PATTERN = /\s|\\[rn]/g;
const BASE64_PATTERN = /^[A-Za-z\d+/]+={0,2}$/;
const PUBLIC_KEY_PATTERN = /BEGIN [A-Z\d ]{0,20}PUBLIC KEY|\b(?:ssh|ecdsa)-[\w@.-]{1,60}\s+AAAA/;
const PUTTY_HEADER_PATTERN = /^PuTTY-User-Key-File-\d+: \S+/;
const SUPPORTED_PUTTY_HEADER = "PuTTY-User-Key-File-2: ssh-rsa";

export const OPENSSH_PEM_LABEL = "OPENSSH PRIVATE KEY";

export type KeyFile =
  | { format: "openssh"; base64: string }
  | { format: "pem" | "putty"; text: string; isEncrypted: boolean };

export function formatPem(label: string, base64: string, headers = ""): string {
  const body = base64.replace(/.{1,64}/g, "$&\n");
  return `-----BEGIN ${label}-----\n${headers}${body}-----END ${label}-----\n`;
}

function readPemBlock(label: string, content: string): KeyFile {
  if (label.startsWith("DSA")) throw new AppError("keyIsDsa", `the PEM label is ${label}`);

  const compactContent = content.replace(SEPARATOR_PATTERN, "");
  const [compactHeaders = "", dekInfo] = PEM_ENCRYPTION_PATTERN.exec(compactContent) ?? [];
  const base64 = compactContent.slice(compactHeaders.length);
  if (!BASE64_PATTERN.test(base64)) {
    throw new AppError("keyDamaged", `the body of the ${label} is not base64`);
  }
  if (label === OPENSSH_PEM_LABEL) return { format: "openssh", base64 };

  const headers = dekInfo ? `Proc-Type: 4,ENCRYPTED\nDEK-Info: ${dekInfo}\n\n` : "";
  const isEncrypted = dekInfo !== undefined || label.startsWith("ENCRYPTED");
  return { format: "pem", text: formatPem(label, base64, headers), isEncrypted };
}

function readPuttyFile(header: string, text: string): KeyFile {
  if (header.endsWith("ssh-dss")) throw new AppError("keyIsDsa", header);
  if (header !== SUPPORTED_PUTTY_HEADER) throw new AppError("keyIsPutty", header);

  const lines = text.split(/[\r\n]/).map((line) => line.trim());
  const isEncrypted = /Encryption: (?!none)/.test(text);
  return { format: "putty", text: lines.filter(Boolean).join("\n"), isEncrypted };
}

/**
 * Identifies a private key, and restores the line structure that copying can destroy. For any
 * other text it throws an error that names what the text is.
 */
export function readKeyFile(text: string): KeyFile {
  if (text.length > MAX_KEY_TEXT_LENGTH) {
    const message = `text has ${text.length} characters, limit ${MAX_KEY_TEXT_LENGTH}`;
    throw new AppError("keyUnrecognized", message);
  }

  const [, label, content = ""] = PEM_PATTERN.exec(text.replace(/\s+/g, " ")) ?? [];
  if (label) return readPemBlock(label, content);

  const [puttyHeader] = PUTTY_HEADER_PATTERN.exec(text.trim()) ?? [];
  if (puttyHeader) return readPuttyFile(puttyHeader, text);

  if (text.includes("PRIVATE KEY-")) {
    throw new AppError("keyDamaged", "the BEGIN or END line is missing or incomplete");
  }
  if (PUBLIC_KEY_PATTERN.test(text)) throw new AppError("keyIsPublic", "text is a public key");
  throw new AppError("keyUnrecognized", "text holds no OpenSSH, PEM, PKCS#8 or PuTTY key");
}
