import { EventEmitter, once } from "node:events";
import { setImmediate as waitForNextTask } from "node:timers/promises";
import TcpSocket from "react-native-tcp-socket";
import { openSocket } from "~/lib/device/open-socket";

jest.mock("react-native-tcp-socket", () => ({ createConnection: jest.fn() }));

function mockNativeSocket() {
  const socket = Object.assign(new EventEmitter(), {
    setNoDelay: jest.fn(),
    write: jest.fn((_data, _encoding, callback) => callback()),
    end: jest.fn(),
    destroy: jest.fn(),
  });
  TcpSocket.createConnection.mockImplementation((_options, onConnect) =>
    socket.once("connect", onConnect)
  );
  return socket;
}

async function openConnectedSocket() {
  const socket = mockNativeSocket();
  const pendingStream = openSocket("web-01.localhost", 22);
  socket.emit("connect");
  return { socket, stream: await pendingStream };
}

it("connects with a timeout", async () => {
  await openConnectedSocket();

  expect(TcpSocket.createConnection.mock.lastCall[0]).toEqual({
    host: "web-01.localhost",
    port: 22,
    connectTimeout: 10_000,
  });
});

it("turns off Nagle's algorithm", async () => {
  const { socket } = await openConnectedSocket();

  expect(socket.setNoDelay).toHaveBeenCalledWith(true);
});

it("rejects with the native error", async () => {
  const socket = mockNativeSocket();
  const pendingStream = openSocket("web-01.localhost", 22);

  socket.emit("error", new Error("Connection refused"));

  await expect(pendingStream).rejects.toThrow("Connection refused");
});

it("passes writes to the native socket", async () => {
  const { socket, stream } = await openConnectedSocket();

  stream.write("SSH-2.0");

  expect(socket.write.mock.lastCall[0].toString()).toBe("SSH-2.0");
});

it("keeps data that arrives before the reader", async () => {
  const { socket, stream } = await openConnectedSocket();

  socket.emit("data", Buffer.from("SSH-2.0"));

  expect(String(await once(stream, "data"))).toBe("SSH-2.0");
});

it("keeps data that arrives before the connect event", async () => {
  const socket = mockNativeSocket();
  const pendingStream = openSocket("web-01.localhost", 22);

  socket.emit("data", Buffer.from("SSH-2.0"));
  socket.emit("connect");

  expect(String((await pendingStream).read())).toBe("SSH-2.0");
});

it.each(["end", "close"])("writes nothing after the native event %s", async (eventName) => {
  const { socket, stream } = await openConnectedSocket();

  socket.emit(eventName);
  stream.write("late packet");
  await waitForNextTask();

  expect(socket.write).not.toHaveBeenCalled();
});

it("closes when the native socket closes", async () => {
  const { socket, stream } = await openConnectedSocket();

  socket.emit("close");
  await once(stream.resume(), "close");

  expect(stream.destroyed).toBe(true);
});

it("destroys the native socket with the stream", async () => {
  const { socket, stream } = await openConnectedSocket();

  stream.destroy();

  expect(socket.destroy).toHaveBeenCalledTimes(1);
});
