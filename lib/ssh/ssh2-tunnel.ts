import { Duplex } from "readable-stream";
import type { Client, ClientChannel } from "ssh2";

/**
 * ssh2's channel emits "close" only once the peer confirms it, and its `destroy` emits nothing.
 * This stream closes at once, as a socket does.
 */
function wrapTunnel(channel: ClientChannel): Duplex {
  const socket = new Duplex({
    read: () => channel.resume(),
    write: (chunk, _encoding, callback) => channel.write(chunk, callback),
    final: () => socket.destroy(),
    destroy(error, callback) {
      channel.close();
      callback(error);
    },
  });
  channel.on("data", (chunk: Uint8Array) => socket.push(chunk));
  channel.on("error", (error: Error) => socket.destroy(error));
  channel.once("end", () => socket.push(null));
  socket.once("end", () => socket.destroy());
  return socket;
}

/** Opens a TCP connection from the jump host to `host`. */
export function openTunnel(jumpClient: Client, host: string, port: number): Promise<Duplex> {
  return new Promise((resolve, reject) => {
    jumpClient.forwardOut("127.0.0.1", 0, host, port, (error, channel) => {
      if (error) reject(error);
      else resolve(wrapTunnel(channel));
    });
  });
}
