import { useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { Bin } from './Bin';
import type { SwipeAwayProps } from './swipeAwayProps';

const startsAfter = 10;
const removesAfter = 100;

/** Pointer events, which leave the gesture and animation libraries out of the bundle. */
export function SwipeAway({ enabled, onAway, children }: SwipeAwayProps): ReactNode {
  const startX = useRef<number>(undefined);
  const [distance, setDistance] = useState(0);

  function follow({ clientX, currentTarget, pointerId, buttons }: PointerEvent): void {
    if (!enabled || startX.current === undefined || buttons === 0) return;
    const moved = Math.max(0, startX.current - clientX);
    if (distance === 0 && moved < startsAfter) return;
    // The click that ends a mouse's swipe then comes here, not to the row's button.
    currentTarget.setPointerCapture(pointerId);
    setDistance(moved);
  }

  function letGo(): void {
    startX.current = undefined;
    setDistance(0);
  }

  return (
    <div
      style={{ display: 'flex', overflow: 'hidden', touchAction: 'pan-y', userSelect: 'none' }}
      onDragStart={(event) => event.preventDefault()}
      onPointerDown={({ clientX }) => (startX.current = clientX)}
      onPointerMove={follow}
      onPointerCancel={letGo}
      onPointerUp={() => {
        if (distance >= removesAfter) onAway();
        letGo();
      }}
    >
      <div style={{ flex: '0 0 100%', minWidth: 0, marginLeft: -distance }}>{children}</div>
      <Bin width={distance} />
    </div>
  );
}
