import type { ReactNode } from 'react';

export interface SwipeAwayProps {
  enabled: boolean;
  /** The row was swiped far enough to the left. */
  onAway: () => void;
  children: ReactNode;
}
