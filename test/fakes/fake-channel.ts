import type {
  ChannelListener,
  ChannelResult,
  ShellOptions,
  SshChannel,
} from "~/lib/ssh/ssh-client";
import { encodeUtf8 } from "~/lib/text/utf8";

/** Records what the app sends, and lets a test act as the remote process. */
export class FakeChannel implements SshChannel {
  /** Everything that the app has written to stdin. */
  input = "";
  isPaused = false;
  isClosed = false;
  shellOptions?: ShellOptions;
  onInput?: (text: string) => void;
  private readonly listener: ChannelListener;

  constructor(listener: ChannelListener) {
    this.listener = listener;
  }

  emitData(data: string | Uint8Array, stream: "stdout" | "stderr" = "stdout"): void {
    if (this.isClosed || data.length === 0) return;
    this.listener.onData(typeof data === "string" ? encodeUtf8(data) : data, stream);
  }

  emitClose(result: Partial<ChannelResult> = {}): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.listener.onClose({ exitCode: null, isDisconnected: false, ...result });
  }

  async write(data: Uint8Array): Promise<void> {
    const text = new TextDecoder().decode(data);
    this.input += text;
    await Promise.resolve();
    this.onInput?.(text);
  }

  async end(): Promise<void> {}

  async pause(): Promise<void> {
    this.isPaused = true;
  }

  async resume(): Promise<void> {
    this.isPaused = false;
  }

  async resize(cols: number, rows: number): Promise<void> {
    this.shellOptions = { ...this.shellOptions, cols, rows };
  }

  async close(): Promise<void> {
    this.emitClose();
  }
}
