import type { Terminal } from "@xterm/xterm";
import { clampFontSize, MIN_FONT_SIZE } from "~/lib/terminal/font-size";
import { getDistance, type Point } from "./cell-geometry";
import { createTouchScroll } from "./touch-scroll";
import { createTouchSelection } from "./touch-selection";

const LONG_PRESS_MS = 400;
const MAX_TAP_DISTANCE = 8;

type Gesture =
  | { kind: "none" | "scroll" | "select" }
  | { kind: "tap"; startPoint: Point }
  | { kind: "pinch"; fontSizePerPixel: number };

interface PinchListener {
  onPinch(fontSize: number): void;
  onPinchEnd(fontSize: number): void;
}

/** Adds the touch gestures that xterm.js lacks. A tap reaches it as a mouse click. */
export function connectGestures(terminal: Terminal, { onPinch, onPinchEnd }: PinchListener): void {
  const scroll = createTouchScroll(terminal);
  const selection = createTouchSelection(terminal);
  const getFontSize = () => terminal.options.fontSize ?? MIN_FONT_SIZE;
  let gesture: Gesture = { kind: "none" };
  let longPressTimer: number | undefined;

  function handleTouchStart(event: TouchEvent): void {
    const [touch, secondTouch] = event.touches;
    window.clearTimeout(longPressTimer);
    if (!touch) return;

    scroll.startDrag(touch, event.timeStamp);
    if (secondTouch) {
      gesture = {
        kind: "pinch",
        fontSizePerPixel: getFontSize() / getDistance(touch, secondTouch),
      };
    } else if (selection.startHandleDrag(touch)) {
      gesture = { kind: "select" };
    } else {
      gesture = { kind: "tap", startPoint: touch };
      longPressTimer = window.setTimeout(() => {
        gesture = { kind: "select" };
        selection.selectWord(touch);
      }, LONG_PRESS_MS);
    }
  }

  function handleTouchMove(event: TouchEvent): void {
    const [touch, secondTouch] = event.touches;
    if (!touch) return;
    if (gesture.kind === "tap") {
      if (getDistance(gesture.startPoint, touch) <= MAX_TAP_DISTANCE) return;
      window.clearTimeout(longPressTimer);
      gesture = { kind: "scroll" };
    }

    event.preventDefault();
    if (gesture.kind === "scroll") scroll.moveDrag(touch, event.timeStamp);
    if (gesture.kind === "select") selection.extendSelection(touch);
    if (gesture.kind === "pinch" && secondTouch) {
      const fontSize = clampFontSize(gesture.fontSizePerPixel * getDistance(touch, secondTouch));
      if (fontSize !== getFontSize()) onPinch(fontSize);
    }
  }

  function handleTouchEnd(event: TouchEvent): void {
    window.clearTimeout(longPressTimer);
    if (gesture.kind === "tap") terminal.clearSelection();
    else if (event.cancelable) event.preventDefault();

    if (gesture.kind === "scroll") scroll.endDrag(event.timeStamp);
    if (gesture.kind === "pinch") onPinchEnd(getFontSize());
    gesture = { kind: "none" };
  }

  /** Android reports a long press as a right click, on which xterm.js selects its hidden field. */
  function handleContextMenu(event: Event): void {
    if (gesture.kind === "none") return;
    event.preventDefault();
    event.stopPropagation();
  }

  window.addEventListener("touchstart", handleTouchStart);
  window.addEventListener("touchmove", handleTouchMove, { passive: false });
  window.addEventListener("touchend", handleTouchEnd);
  window.addEventListener("touchcancel", handleTouchEnd);
  window.addEventListener("contextmenu", handleContextMenu, true);
}
