import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from "~/lib/byte-units";
import { createOutputLog } from "./output-log";

const REPLAY_BYTES = BYTES_PER_MEGABYTE;
const PAUSE_BACKLOG_BYTES = 64 * BYTES_PER_KILOBYTE;
/** The page parses one batch while the next is in transit. Further output joins a later batch. */
const MAX_PENDING_BATCHES = 2;

export interface OutputBatch {
  bytes: Uint8Array;
  endOffset: number;
  /** The view must not answer the terminal queries in a replay. */
  isReplay: boolean;
}

export interface OutputView {
  /** Clears the screen and the scrollback, then turns on the DEC private `modes`. */
  resetScreen(modes: number[]): void;
  writeBatch(batch: OutputBatch): void;
}

/** Retains a session's output and delivers it to one view, at the rate that the view acknowledges. */
export function createSessionOutput(onPauseChange: (isPaused: boolean) => void) {
  const log = createOutputLog();
  /** A replay can start after the sequence that set a mode, such as tmux's alternate screen. */
  const modeCheckpoints: { offset: number; modes: number[] }[] = [];
  let view: OutputView | null = null;
  let previousView: OutputView | null = null;
  let pendingEndOffsets: number[] = [];
  let sentOffset = 0;
  let replayEndOffset = 0;
  let isPaused = false;

  const getBacklogBytes = () => (view ? log.getEndOffset() - sentOffset : 0);

  function sendBatch(): void {
    const isReplay = sentOffset < replayEndOffset;
    const bytes = log.readBytes(sentOffset, isReplay ? replayEndOffset : log.getEndOffset());
    sentOffset += bytes.length;
    pendingEndOffsets.push(sentOffset);
    view?.writeBatch({ bytes, endOffset: sentOffset, isReplay });
  }

  function discardOldOutput(): void {
    log.discardBefore(log.getEndOffset() - Math.max(REPLAY_BYTES, getBacklogBytes()));
    while (modeCheckpoints[1] && modeCheckpoints[1].offset <= log.getStartOffset()) {
      modeCheckpoints.shift();
    }
  }

  function flushOutput(): void {
    while (getBacklogBytes() > 0 && pendingEndOffsets.length < MAX_PENDING_BATCHES) sendBatch();
    discardOldOutput();

    const shouldPause = getBacklogBytes() > (isPaused ? 0 : PAUSE_BACKLOG_BYTES);
    if (shouldPause === isPaused) return;
    isPaused = shouldPause;
    onPauseChange(isPaused);
  }

  return {
    isPaused: () => isPaused,
    isAttached: (candidate: OutputView) => candidate === view,

    appendOutput(bytes: Uint8Array): void {
      log.appendBytes(bytes);
      flushOutput();
    },

    /** Replaces the current view. The view that was attached last continues from its own offset. */
    attachView(nextView: OutputView): void {
      view = null;
      discardOldOutput();
      if (nextView !== previousView || sentOffset < log.getStartOffset()) {
        sentOffset = log.getStartOffset();
        nextView.resetScreen(
          modeCheckpoints.find(({ offset }) => offset <= sentOffset)?.modes ?? []
        );
      }
      // The shell starts while the first page loads, and can be waiting for a query's answer.
      replayEndOffset = previousView ? log.getEndOffset() : 0;
      pendingEndOffsets = [];
      view = nextView;
      previousView = nextView;
      flushOutput();
    },

    /** Without a view the channel is never paused, so the remote process continues. */
    detachView(attachedView: OutputView): void {
      if (attachedView !== view) return;
      view = null;
      flushOutput();
    },

    /** The view has parsed the output up to `endOffset`, where the DEC private `modes` are on. */
    acknowledgeOutput(endOffset: number, modes: number[]): void {
      const checkpoint = modeCheckpoints.at(-1) ?? { offset: 0, modes: [] };
      if (endOffset > checkpoint.offset && modes.join() !== checkpoint.modes.join()) {
        modeCheckpoints.push({ offset: endOffset, modes });
      }
      pendingEndOffsets = pendingEndOffsets.filter((offset) => offset > endOffset);
      flushOutput();
    },
  };
}
