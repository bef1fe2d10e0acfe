import type { ReactNode } from 'react';
import type { MovableProps } from './movableProps';

const placeType = 'application/x-photo-place';

/** The browser's own dragging, which a touch screen starts by holding. */
export function Movable({ index, onMove, children }: MovableProps): ReactNode {
  return (
    <div
      draggable
      onDragStart={({ dataTransfer }) => dataTransfer.setData(placeType, String(index))}
      onDragOver={(event) => event.dataTransfer.types.includes(placeType) && event.preventDefault()}
      onDrop={(event) => {
        event.preventDefault();
        onMove(Number(event.dataTransfer.getData(placeType)), index);
      }}
    >
      {children}
    </div>
  );
}
