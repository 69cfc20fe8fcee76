import type { Terminal } from "@xterm/xterm";
import { measureGrid, type Point } from "./cell-geometry";

/** The fraction of the velocity that remains after each millisecond, as in a UIScrollView. */
const DECELERATION_RATE = 0.998;
/** In pixels a millisecond. */
const MIN_VELOCITY = 0.1;
/** A finger that rests for longer before it lifts starts no momentum. */
const MAX_RELEASE_DELAY_MS = 80;

/** Scrolls the scrollback, or sends wheel steps to a full-screen program such as tmux or less. */
export function createTouchScroll(terminal: Terminal) {
  let lastPoint: Point = { clientX: 0, clientY: 0 };
  let lastTime = 0;
  let velocity = 0;
  let remainingDistance = 0;
  let animationFrame = 0;

  const isScrolledByProgram = () =>
    terminal.buffer.active.type === "alternate" || terminal.modes.mouseTrackingMode !== "none";

  function scrollByDistance(distance: number): void {
    const { cellHeight } = measureGrid(terminal);
    const lineCount = Math.trunc((remainingDistance + distance) / cellHeight);
    remainingDistance += distance - lineCount * cellHeight;
    if (!isScrolledByProgram()) return terminal.scrollLines(lineCount);

    const { clientX, clientY } = lastPoint;
    const step = {
      clientX,
      clientY,
      deltaY: Math.sign(lineCount),
      deltaMode: WheelEvent.DOM_DELTA_LINE,
    };
    for (let index = 0; index < Math.abs(lineCount); index += 1) {
      terminal.element?.dispatchEvent(new WheelEvent("wheel", step));
    }
  }

  function continueMomentum(time: number): void {
    const elapsedMs = Math.max(0, time - lastTime);
    lastTime = time;
    velocity *= DECELERATION_RATE ** elapsedMs;
    if (Math.abs(velocity) < MIN_VELOCITY) return;

    scrollByDistance(velocity * elapsedMs);
    animationFrame = requestAnimationFrame(continueMomentum);
  }

  const stopMomentum = () => cancelAnimationFrame(animationFrame);
  terminal.onData(stopMomentum);

  return {
    startDrag(point: Point, time: number): void {
      stopMomentum();
      lastPoint = point;
      lastTime = time;
      velocity = 0;
      remainingDistance = 0;
    },

    moveDrag(point: Point, time: number): void {
      const distance = lastPoint.clientY - point.clientY;
      velocity = (velocity + distance / Math.max(1, time - lastTime)) / 2;
      lastPoint = point;
      lastTime = time;
      scrollByDistance(distance);
    },

    endDrag(time: number): void {
      if (time - lastTime > MAX_RELEASE_DELAY_MS || isScrolledByProgram()) return;
      animationFrame = requestAnimationFrame(continueMomentum);
    },
  };
}
