import type { ReactNode } from 'react';

/** A square in a grid, which can be dragged to another place in it. */
export interface MovableProps {
  index: number;
  columns: number;
  /** The distance from one square to the next. */
  pitch: number;
  onMove: (from: number, to: number) => void;
  children: ReactNode;
}
