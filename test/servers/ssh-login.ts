import type { HostKey } from "~/lib/ssh/ssh-client";

/** What a client needs to log in to a test server on 127.0.0.1. */
export interface SshLogin {
  port: number;
  username: string;
  password: string;
  hostKey: HostKey;
}
