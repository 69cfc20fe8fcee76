import type { Client, ClientChannel, SFTPWrapper } from "ssh2";
import { AppError, getErrorMessage } from "~/lib/errors/app-error";
import type { SftpSession } from "./sftp-session";
import type { ChannelListener, SshChannel, SshConnection } from "./ssh-client";
import { wrapSsh2Channel } from "./ssh2-channel";
import { classifyChannelError, classifySftpStartError } from "./ssh2-errors";
import { closeOnFailure, wrapSsh2Sftp } from "./ssh2-sftp";

const TERMINAL_TYPE = "xterm-256color";

type ChannelRequest<Stream> = (
  callback: (error: Error | undefined, stream: Stream) => void
) => void;

/** Returns an authenticated `client` as an `SshConnection`. */
export function wrapSsh2Connection(
  id: number,
  client: Client,
  { destroySocket, isOpenSsh }: { destroySocket(): void; isOpenSsh: boolean }
): SshConnection {
  let isConnected = true;
  client.once("end", () => (isConnected = false));
  client.once("close", () => (isConnected = false));

  /** `wrapStream` runs inside ssh2's callback, because the same packet can hold later events. */
  function openChannel<Stream, Channel>(
    sendRequest: ChannelRequest<Stream>,
    wrapStream: (stream: Stream) => Channel,
    classifyError = classifyChannelError
  ): Promise<Channel> {
    return new Promise((resolve, reject) => {
      try {
        sendRequest((error, stream) => {
          if (!error) resolve(wrapStream(stream));
          else if (isConnected) reject(classifyError(error));
          else reject(new AppError("disconnected", error.message));
        });
      } catch (error) {
        reject(new AppError("disconnected", getErrorMessage(error)));
      }
    });
  }

  function openSession(
    sendRequest: ChannelRequest<ClientChannel>,
    listener: ChannelListener
  ): Promise<SshChannel> {
    return openChannel(sendRequest, (stream) =>
      wrapSsh2Channel(stream, listener, () => isConnected)
    );
  }

  function openUploadChannel(): Promise<SFTPWrapper> {
    return openChannel<SFTPWrapper, SFTPWrapper>(
      (callback) => client.sftp(callback),
      closeOnFailure
    );
  }

  return {
    id,
    exec: (command, listener) =>
      openSession((callback) => client.exec(command, callback), listener),
    openShell({ cols, rows, command }, listener) {
      const pty = { cols, rows, term: TERMINAL_TYPE };
      return openSession(
        (callback) =>
          command ? client.exec(command, { pty }, callback) : client.shell(pty, callback),
        listener
      );
    },
    openSftp: (onClose) =>
      openChannel<SFTPWrapper, SftpSession>(
        (callback) => client.sftp(callback),
        (sftp) => wrapSsh2Sftp(sftp, onClose, isOpenSsh ? openUploadChannel : null),
        classifySftpStartError
      ),
    async close() {
      if (isConnected) client.end();
      // A stalled peer never acknowledges the disconnect message.
      destroySocket();
    },
  };
}
