import { useMemo, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { haptics } from '../../lib/haptics';
import type { MovableProps } from './movableProps';

const holdMs = 300;

/** Holding lifts it, so that a plain drag still scrolls the form. */
export function Movable({ index, columns, pitch, onMove, children }: MovableProps): ReactNode {
  const [shift] = useState(() => new Animated.ValueXY());
  const [lifted, setLifted] = useState(false);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(holdMs)
        .onStart(() => {
          haptics.tap();
          setLifted(true);
        })
        .onUpdate(({ translationX: x, translationY: y }) => shift.setValue({ x, y }))
        .onEnd(({ translationX, translationY }, dropped) => {
          const column = (index % columns) + Math.round(translationX / pitch);
          const row = Math.floor(index / columns) + Math.round(translationY / pitch);
          const place = Math.max(0, row) * columns + Math.min(columns - 1, Math.max(0, column));
          if (dropped) onMove(index, place);
        })
        .onFinalize(() => {
          shift.setValue({ x: 0, y: 0 });
          setLifted(false);
        }),
    [index, columns, pitch, onMove, shift],
  );

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={{
          zIndex: lifted ? 1 : 0,
          transform: [...shift.getTranslateTransform(), { scale: lifted ? 1.08 : 1 }],
        }}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
