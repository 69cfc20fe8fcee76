import fc from "fast-check";
import { createSessionOutput } from "~/lib/terminal/session-output";

const MEGABYTE = 1024 * 1024;

function createView() {
  const view = {
    batches: [],
    resetScreen: jest.fn(),
    writeBatch: (batch) => view.batches.push(batch),
    getBytes: () => Buffer.concat(view.batches.map(({ bytes }) => bytes)),
  };
  return view;
}

function createAttachedOutput() {
  const onPauseChange = jest.fn();
  const output = createSessionOutput(onPauseChange);
  const view = createView();
  output.attachView(view);
  return { output, view, onPauseChange };
}

function acknowledgeAll(output, view, modes = []) {
  for (const { endOffset } of view.batches) output.acknowledgeOutput(endOffset, modes);
}

describe("flow control", () => {
  it("delivers every byte in order, for any chunk sizes", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(400_000), { maxLength: 10 }), (sizes) => {
        const { output, view } = createAttachedOutput();
        const chunks = sizes.map((size, index) => Buffer.alloc(size, `${index}abcdef`));

        chunks.forEach(output.appendOutput);
        acknowledgeAll(output, view);

        expect(view.getBytes().equals(Buffer.concat(chunks))).toBe(true);
      }),
      { numRuns: 30 }
    );
  });

  it("joins the chunks that arrive while the view is busy", () => {
    const { output, view } = createAttachedOutput();

    for (const text of "abcde") output.appendOutput(Buffer.from(text));
    acknowledgeAll(output, view);

    expect(view.batches.map(({ bytes }) => Buffer.from(bytes).toString())).toEqual([
      "a",
      "b",
      "cde",
    ]);
  });

  it("pauses while the view is behind, and resumes when it has caught up", () => {
    const { output, view, onPauseChange } = createAttachedOutput();

    output.appendOutput(Buffer.alloc(MEGABYTE));
    acknowledgeAll(output, view);

    expect(onPauseChange.mock.calls).toEqual([[true], [false]]);
  });

  it("resumes when the view detaches", () => {
    const { output, view } = createAttachedOutput();
    output.appendOutput(Buffer.alloc(MEGABYTE));

    output.detachView(view);

    expect(output.isPaused()).toBe(false);
  });
});

describe("replay", () => {
  it("gives a new view the last 1 MB, muted", () => {
    const { output } = createAttachedOutput();
    const nextView = createView();
    output.appendOutput(Buffer.alloc(2 * MEGABYTE, "a"));
    output.appendOutput(Buffer.alloc(MEGABYTE, "b"));

    output.attachView(nextView);
    acknowledgeAll(output, nextView);

    expect(nextView.getBytes().equals(Buffer.alloc(MEGABYTE, "b"))).toBe(true);
    expect(nextView.batches.filter(({ isReplay }) => !isReplay)).toEqual([]);
  });

  it("lets the first view answer the shell's first queries", () => {
    const output = createSessionOutput(jest.fn());
    const view = createView();
    output.appendOutput(Buffer.from("\x1b[c"));

    output.attachView(view);

    expect(view.batches).toMatchObject([{ isReplay: false }]);
  });

  it("sends nothing to a view that was replaced", () => {
    const { output, view } = createAttachedOutput();
    output.attachView(createView());

    output.appendOutput(Buffer.from("a"));

    expect(view.batches).toEqual([]);
  });

  it("sends a returning view only what it missed", () => {
    const { output, view } = createAttachedOutput();
    output.appendOutput(Buffer.from("a"));
    output.detachView(view);
    output.appendOutput(Buffer.from("b"));

    output.attachView(view);

    expect(view.getBytes().toString()).toBe("ab");
    expect(view.resetScreen).toHaveBeenCalledTimes(1);
  });

  it("restores modes that were set before the retained output", () => {
    const { output, view } = createAttachedOutput();
    const nextView = createView();
    output.appendOutput(Buffer.alloc(2 * MEGABYTE));
    acknowledgeAll(output, view, [1049, 1]);

    output.attachView(nextView);

    expect(nextView.resetScreen).toHaveBeenCalledWith([1049, 1]);
  });
});
