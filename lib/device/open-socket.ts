import TcpSocket from "react-native-tcp-socket";
import { Duplex } from "readable-stream";
import { SSH_TIMEOUT_MS } from "~/lib/ssh/ssh-client";

/** The library's socket is not a stream, and ssh2 drops writes to anything else. */
function wrapSocket(socket: TcpSocket.Socket): Duplex {
  // Android's native module throws on a write after "end" or "close".
  let isWritable = true;

  const stream = new Duplex({
    allowHalfOpen: false,
    // SSH channel windows bound the incoming data, so the native socket is never paused.
    read() {},
    // Packets that queue behind a write cross to the native module in one call.
    writev(chunks, callback) {
      if (!isWritable) return callback();
      socket.write(Buffer.concat(Array.from(chunks, ({ chunk }) => chunk)), undefined, callback);
    },
    final(callback) {
      if (isWritable) socket.end();
      isWritable = false;
      callback();
    },
    destroy(error, callback) {
      if (isWritable) socket.destroy();
      isWritable = false;
      callback(error);
    },
  });

  function endStream(): void {
    isWritable = false;
    stream.push(null);
  }

  socket.on("data", (chunk) => stream.push(chunk));
  socket.on("error", (error) => stream.destroy(error));
  socket.on("end", endStream);
  socket.on("close", endStream);
  return stream;
}

export function openSocket(host: string, port: number): Promise<Duplex> {
  return new Promise((resolve, reject) => {
    const socket = TcpSocket.createConnection(
      { host, port, connectTimeout: SSH_TIMEOUT_MS },
      () => {
        socket.setNoDelay(true);
        resolve(stream);
      }
    );
    // Android starts to read before it reports "connect", so the server's version can come first.
    const stream = wrapSocket(socket);
    stream.once("error", reject);
  });
}
