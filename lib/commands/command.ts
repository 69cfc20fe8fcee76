export type OutputStream = "stdout" | "stderr";

export interface CommandRequest {
  command: string;
  /** What a disconnect does to the command. Use "continue" for anything that changes the server. */
  mode: "stop" | "continue";
  /** "sh" (the default) sets `LC_ALL=C`. "userShell" is `$SHELL`, in the user's locale. */
  interpreter?: "sh" | "userShell";
  usesSudo?: boolean;
  /** The command's stdin, at most 2 MB. The command runs only if all of it arrives. */
  input?: Uint8Array;
  /** Ends the command and its child processes. */
  signal?: AbortSignal;
  /** Called after the login and the sudo prompt, before any output. */
  onStart?(): void;
}

export type CommandOutcome =
  /** `exitCode` is null when the server sent no exit status. */
  | { status: "exited"; exitCode: number | null }
  | { status: "stopped" }
  /** The outcome is unknown. In the mode "continue", the command can still be running. */
  | { status: "disconnected" };
