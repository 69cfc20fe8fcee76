import { decode, encode, ExtensionCodec } from "@msgpack/msgpack";
import { createBirpc } from "birpc";
import { AppError, convertToAppError } from "~/lib/errors/app-error";

type RemoteFunction = (...functionArguments: unknown[]) => unknown;

interface Peer<Api> {
  getApi(): Api;
  callFunction(functionId: number, functionArguments: unknown[]): unknown;
  releaseFunction(functionId: number): void;
}

interface Transport {
  send(message: Uint8Array<ArrayBuffer>): void;
  subscribe(listener: (message: Uint8Array) => void): void;
}

const EXTENSION_TYPES = { function: 0, error: 1 };

/**
 * Connects two processes. A function in an argument or a result crosses as a reference, so a plain
 * object of asynchronous functions, such as `SshClient`, works unchanged on the other side.
 */
export function connectPeer<RemoteApi>(localApi: unknown, transport: Transport) {
  const localFunctions = new Map<number, RemoteFunction>();
  let nextFunctionId = 0;
  const codecOptions = { extensionCodec: new ExtensionCodec(), ignoreUndefined: true };

  const rpc = createBirpc<Peer<RemoteApi>, Peer<unknown>>(
    {
      getApi: () => localApi,
      releaseFunction: (functionId) => void localFunctions.delete(functionId),
      callFunction: (functionId, functionArguments) =>
        localFunctions.get(functionId)?.(...functionArguments),
    },
    {
      post: transport.send,
      on: transport.subscribe,
      serialize: (message) => encode(message, codecOptions),
      deserialize: (message) => decode(message, codecOptions),
      eventNames: ["releaseFunction"],
      timeout: -1,
    }
  );

  const releaseRegistry = new FinalizationRegistry(rpc.releaseFunction);

  function createRemoteFunction(functionId: number): RemoteFunction {
    const callRemote: RemoteFunction = (...functionArguments) =>
      rpc.callFunction(functionId, functionArguments);
    releaseRegistry.register(callRemote, functionId);
    return callRemote;
  }

  codecOptions.extensionCodec.register({
    type: EXTENSION_TYPES.function,
    encode(value) {
      if (typeof value !== "function") return null;
      const functionId = nextFunctionId++;
      localFunctions.set(functionId, (...functionArguments) => value(...functionArguments));
      return encode(functionId);
    },
    decode: (data) => createRemoteFunction(Number(decode(data))),
  });

  codecOptions.extensionCodec.register({
    type: EXTENSION_TYPES.error,
    encode(value) {
      if (!(value instanceof Error)) return null;
      const { code, message, options } = convertToAppError(value);
      return encode(JSON.stringify({ code, message, options }));
    },
    decode(data) {
      const { code, message, options } = JSON.parse(String(decode(data)));
      return new AppError(code, message, options);
    },
  });

  return {
    getRemoteApi: () => rpc.$call("getApi"),
    close: () => rpc.$close(new AppError("disconnected", "the SSH bridge closed")),
  };
}
