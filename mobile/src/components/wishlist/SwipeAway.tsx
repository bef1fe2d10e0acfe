import { useRef, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Bin } from './Bin';
import type { SwipeAwayProps } from './swipeAwayProps';

const renderBin = (): ReactNode => <Bin width="50%" />;
// The row would otherwise take that drag too, and do nothing with it. On iOS it means "back".
const neverToTheRight = 100_000;

export function SwipeAway({ enabled, onAway, children }: SwipeAwayProps): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      renderRightActions={renderBin}
      overshootRight={false}
      dragOffsetFromLeftEdge={neverToTheRight}
      onSwipeableOpen={() => {
        onAway();
        // The list reuses the row, for another product or for this one if the server refuses.
        swipeable.current?.reset();
      }}
    >
      {children}
    </Swipeable>
  );
}
