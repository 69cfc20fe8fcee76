import { runScriptOnConnection, START_MARKER } from "~/lib/ssh/run-script";
import { FakeChannel } from "~/test/fakes/fake-channel";

function startScript(options = {}) {
  let channel;
  const exec = async (_command, listener) => (channel = new FakeChannel(listener));
  const result = runScriptOnConnection({ exec }, "true", options);
  return { channel, result };
}

it("joins a character that is split across chunks", async () => {
  const { channel, result } = startScript();

  channel.emitData(`${START_MARKER}\n`);
  channel.emitData(Uint8Array.of(0x41, 0xe4, 0xb9));
  channel.emitData(Uint8Array.of(0xa6, 0x42));
  channel.emitClose({ exitCode: 0 });

  expect((await result).stdout).toBe("A书B");
});

it("returns the output after the marker when the server sends no exit status", async () => {
  const { channel, result } = startScript();

  channel.emitData(`Welcome\n${START_MARKER}\noutput\n`);
  channel.emitClose();

  expect(await result).toEqual({ stdout: "output\n", stderr: "", exitCode: null });
});

it("fails with noShell when the marker never arrives", async () => {
  const { channel, result } = startScript();

  channel.emitData("This account is currently not available.\n");
  channel.emitClose({ exitCode: 1 });

  await expect(result).rejects.toMatchObject({ code: "noShell" });
});

it("fails when the output exceeds maxOutputBytes", async () => {
  const { channel, result } = startScript({ maxOutputBytes: 4 });

  channel.emitData("12345");

  await expect(result).rejects.toMatchObject({ code: "outputTooLarge" });
});

it("closes the channel after the timeout", async () => {
  const { channel, result } = startScript({ timeoutMs: 1 });

  await expect(result).rejects.toMatchObject({ code: "timeout" });

  expect(channel.isClosed).toBe(true);
});
