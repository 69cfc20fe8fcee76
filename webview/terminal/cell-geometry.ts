import type { Terminal } from "@xterm/xterm";

export interface Point {
  clientX: number;
  clientY: number;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}

/** Returns the grid's origin and cell size, in CSS pixels. */
export function measureGrid({ element, cols, rows }: Terminal) {
  const bounds = element?.querySelector(".xterm-screen")?.getBoundingClientRect() ?? new DOMRect();
  return { bounds, cellWidth: bounds.width / cols, cellHeight: bounds.height / rows };
}

/** Returns the index of the cell at `point`, counted row by row from the start of the scrollback. */
export function getCellIndex(terminal: Terminal, point: Point): number {
  const { bounds, cellWidth, cellHeight } = measureGrid(terminal);
  const clampIndex = (index: number, count: number) =>
    Math.max(0, Math.min(count - 1, Math.floor(index)));

  const column = clampIndex((point.clientX - bounds.left) / cellWidth, terminal.cols);
  const row = clampIndex((point.clientY - bounds.top) / cellHeight, terminal.rows);
  return (terminal.buffer.active.viewportY + row) * terminal.cols + column;
}

export function getCellBounds(terminal: Terminal, cellIndex: number): DOMRect {
  const { bounds, cellWidth, cellHeight } = measureGrid(terminal);
  const column = cellIndex % terminal.cols;
  const row = Math.floor(cellIndex / terminal.cols) - terminal.buffer.active.viewportY;
  return new DOMRect(
    bounds.left + column * cellWidth,
    bounds.top + row * cellHeight,
    cellWidth,
    cellHeight
  );
}
