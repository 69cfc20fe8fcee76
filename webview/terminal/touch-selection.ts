import type { Terminal } from "@xterm/xterm";
import { getCellBounds, getCellIndex, measureGrid, type Point } from "./cell-geometry";

/** Inclusive cell indexes. */
interface CellRange {
  start: number;
  end: number;
}

function createHandle(): HTMLElement {
  const handle = document.createElement("div");
  handle.className = "selection-handle";
  handle.hidden = true;
  return document.body.appendChild(handle);
}

function findWordRange({ buffer, cols }: Terminal, cellIndex: number): CellRange {
  function isWordCell(index: number): boolean {
    const cell = buffer.active.getLine(Math.floor(index / cols))?.getCell(index % cols);
    // The second cell of a wide character has the width 0.
    return (
      cell !== undefined &&
      (cell.getWidth() === 0 || /[^\s"'`()[\]{}<>,;|\u2502]/.test(cell.getChars()))
    );
  }

  function continuesWord(index: number): boolean {
    const isSameLine = index % cols > 0 || buffer.active.getLine(index / cols)?.isWrapped === true;
    return index > 0 && isSameLine && isWordCell(index - 1) && isWordCell(index);
  }

  const range = { start: cellIndex, end: cellIndex };
  while (continuesWord(range.start)) range.start -= 1;
  while (range.end + 1 < buffer.active.length * cols && continuesWord(range.end + 1)) {
    range.end += 1;
  }
  return range;
}

/** Selects a word, and extends the selection by a drag or by its two handles. */
export function createTouchSelection(terminal: Terminal) {
  const startHandle = createHandle();
  const endHandle = createHandle();
  /** The part of the selection that a drag leaves in place. */
  let anchor: CellRange = { start: 0, end: 0 };
  /** A handle is below its row, so a drag aims this far above the finger. */
  let dragOffsetY = 0;
  let hasHandles = false;

  function getSelectedRange(): CellRange | undefined {
    const position = terminal.getSelectionPosition();
    if (!position) return undefined;
    const { start, end } = position;
    return { start: start.y * terminal.cols + start.x, end: end.y * terminal.cols + end.x - 1 };
  }

  function positionHandle(handle: HTMLElement, cellIndex: number, edge: "left" | "right"): void {
    const bounds = getCellBounds(terminal, cellIndex);
    handle.style.left = `${bounds[edge]}px`;
    handle.style.top = `${bounds.bottom}px`;
  }

  function updateHandles(): void {
    if (!hasHandles) return;
    const range = getSelectedRange();
    hasHandles = range !== undefined;
    startHandle.hidden = endHandle.hidden = !hasHandles;
    if (!range) return;

    positionHandle(startHandle, range.start, "left");
    positionHandle(endHandle, range.end, "right");
  }

  function selectRange({ start, end }: CellRange): void {
    terminal.select(start % terminal.cols, Math.floor(start / terminal.cols), end - start + 1);
    hasHandles = true;
    updateHandles();
  }

  terminal.onSelectionChange(updateHandles);
  terminal.onRender(updateHandles);

  return {
    selectWord(point: Point): void {
      anchor = findWordRange(terminal, getCellIndex(terminal, point));
      dragOffsetY = 0;
      selectRange(anchor);
    },

    /** Returns false when `touch` is not on a handle. */
    startHandleDrag(touch: Touch): boolean {
      const range = getSelectedRange();
      if (!range || (touch.target !== startHandle && touch.target !== endHandle)) return false;

      const isStart = touch.target === startHandle;
      const fixedIndex = isStart ? range.end : range.start;
      const { top, height } = getCellBounds(terminal, isStart ? range.start : range.end);
      anchor = { start: fixedIndex, end: fixedIndex };
      dragOffsetY = touch.clientY - (top + height / 2);
      return true;
    },

    extendSelection(touch: Point): void {
      const { bounds } = measureGrid(terminal);
      const point = { clientX: touch.clientX, clientY: touch.clientY - dragOffsetY };
      if (point.clientY < bounds.top) terminal.scrollLines(-1);
      if (point.clientY > bounds.bottom) terminal.scrollLines(1);

      const cellIndex = getCellIndex(terminal, point);
      selectRange({
        start: Math.min(anchor.start, cellIndex),
        end: Math.max(anchor.end, cellIndex),
      });
    },
  };
}
