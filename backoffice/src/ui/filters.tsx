import type { ReactNode } from 'react';
import { useSearchParams } from 'wouter';
import { asLabel } from './format';

/** Filters live in the address, so that Back and a reload keep them. */
function useParameter(name: string): [string, (value: string) => void] {
  const [parameters, setParameters] = useSearchParams();
  const set = (value: string): void =>
    setParameters({ ...Object.fromEntries(parameters), [name]: value }, { replace: true });
  return [parameters.get(name) ?? '', set];
}

/** The chosen status, which is the first at the start, and the chips that choose it. */
export function useStatusChips<Status extends string>(
  statuses: readonly [Status, ...Status[]],
): [Status, ReactNode] {
  const [named, choose] = useParameter('status');
  const chosen = statuses.find((status) => status === named) ?? statuses[0];
  const chips = (
    <div className="row" role="group" aria-label="Status">
      {statuses.map((status) => (
        <button key={status} aria-pressed={status === chosen} onClick={() => choose(status)}>
          {asLabel(status)}
        </button>
      ))}
    </div>
  );
  return [chosen, chips];
}

/** The words searched for, and the box that takes them. */
export function useSearchBox(label: string): [string, ReactNode] {
  const [words, search] = useParameter('q');
  const box = (
    <form
      className="search"
      role="search"
      onSubmit={(event) => {
        event.preventDefault();
        search(new FormData(event.currentTarget).get('q') as string);
      }}
    >
      <input
        key={words}
        name="q"
        type="search"
        autoFocus={words !== ''}
        aria-label={label}
        placeholder={label}
        defaultValue={words}
      />
      <button>Search</button>
    </form>
  );
  return [words, box];
}
