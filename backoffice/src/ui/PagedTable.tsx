import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Loaded } from './Page';

interface Props<Item> {
  list: UseInfiniteQueryResult<Item[]>;
  /** Each column's heading, and what it shows of a row. */
  columns: Record<string, (item: Item) => ReactNode>;
  empty: string;
}

export function PagedTable<Item extends { id: string }>({
  list,
  columns,
  empty,
}: Props<Item>): ReactNode {
  const table = (items: Item[]): ReactNode => (
    <table>
      <thead>
        <tr>
          {Object.keys(columns).map((heading) => (
            <th key={heading} scope="col">
              {heading}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {items.map((item) => (
          <tr key={item.id}>
            {Object.entries(columns).map(([heading, cell]) => (
              <td key={heading} data-heading={heading}>
                {cell(item)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );

  return (
    <>
      <Loaded query={list}>
        {(items) => (items.length > 0 ? table(items) : <p className="notice muted">{empty}</p>)}
      </Loaded>
      {list.hasNextPage && (
        <button disabled={list.isFetchingNextPage} onClick={() => void list.fetchNextPage()}>
          Show more
        </button>
      )}
    </>
  );
}
