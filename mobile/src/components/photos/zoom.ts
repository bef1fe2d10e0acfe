import {
  Animated,
  PanResponder,
  Platform,
  type GestureResponderEvent,
  type GestureResponderHandlers,
} from 'react-native';
import { observable } from '../../lib/observable';

const steppedScale = 2.5;
const largestScale = 5;
const swipePoints = 60;
const tapPoints = 10;
const doubleTapMs = 300;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

function fingerGap({ nativeEvent }: GestureResponderEvent): number | undefined {
  const [one, other] = nativeEvent.touches;
  return one && other && Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);
}

/** Pinch, double tap and drag for one picture. While it is not enlarged, a drag is a swipe. */
export class Zoom {
  readonly enlarged = observable(false);
  readonly handlers: GestureResponderHandlers;
  readonly scale = new Animated.Value(1);
  readonly shift = new Animated.ValueXY();
  private frame = { width: 0, height: 0 };
  private view = { scale: 1, x: 0, y: 0 };
  private lastTapAt = 0;

  constructor(onSwipe: (step: 1 | -1) => void) {
    let last = { dx: 0, dy: 0, gap: undefined as number | undefined };
    let onlyDragged = true;

    this.handlers = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => {
        last = { dx: 0, dy: 0, gap: undefined };
        onlyDragged = true;
      },
      onPanResponderMove: (event, { dx, dy }) => {
        const gap = fingerGap(event);
        const { scale: before, x, y } = this.view;
        const scale = clamp(gap && last.gap ? (before * gap) / last.gap : before, 1, largestScale);
        const growth = scale / before;
        this.view = { scale, x: x * growth + dx - last.dx, y: y * growth + dy - last.dy };
        this.scale.setValue(scale);
        this.shift.setValue({ x: this.view.x, y: scale > 1 ? this.view.y : 0 });
        last = { dx, dy, gap };
        if (gap) onlyDragged = false;
      },
      onPanResponderRelease: (_, { dx, dy }) => {
        if (onlyDragged && Math.hypot(dx, dy) < tapPoints) return this.tap();
        this.settle(this.view.scale);
        if (onlyDragged && this.view.scale === 1 && Math.abs(dx) > swipePoints) {
          onSwipe(dx < 0 ? 1 : -1);
        }
      },
      onPanResponderTerminate: () => this.settle(this.view.scale),
    }).panHandlers;
  }

  fitTo(frame: { width: number; height: number }): void {
    this.frame = frame;
  }

  toggle(): void {
    this.settle(this.view.scale > 1 ? 1 : steppedScale);
  }

  reset(): void {
    this.settle(1, 0);
  }

  private tap(): void {
    const isSecond = Date.now() - this.lastTapAt < doubleTapMs;
    this.lastTapAt = isSecond ? 0 : Date.now();
    if (isSecond) this.toggle();
    else this.settle(this.view.scale);
  }

  /** Glides to this scale, with no edge of the picture pulled inside the frame. */
  private settle(scale: number, duration = 180): void {
    const within = (offset: number, side: number): number =>
      clamp(offset, (-side * (scale - 1)) / 2, (side * (scale - 1)) / 2);
    const shift = {
      x: within(this.view.x, this.frame.width),
      y: within(this.view.y, this.frame.height),
    };
    this.view = { scale, ...shift };
    this.enlarged.set(scale > 1);
    const timing = { duration, useNativeDriver: Platform.OS !== 'web' };
    Animated.timing(this.scale, { ...timing, toValue: scale }).start();
    Animated.timing(this.shift, { ...timing, toValue: shift }).start();
  }
}
