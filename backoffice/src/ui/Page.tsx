import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  lead?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, lead, action, children }: PageProps): ReactNode {
  return (
    <>
      <title>{`${title} · Back office`}</title>
      <header className="page-head">
        <div>
          <h1>{title}</h1>
          {lead && <p className="muted">{lead}</p>}
        </div>
        {action}
      </header>
      {children}
    </>
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows what a query has, and above it why that may be missing or old. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  return (
    <>
      {error && (
        <div className="notice" role="alert">
          <p className="problem">{error.message}</p>
          <button onClick={() => void refetch()}>Try again</button>
        </div>
      )}
      {data === undefined
        ? !error && <div className="skeleton" role="status" aria-label="Loading" />
        : children(data)}
    </>
  );
}

/** The page of one record, which goes by its `kind` until the record has come. */
export function RecordPage<Data>({
  kind,
  ...props
}: LoadedProps<Data> & { kind: string }): ReactNode {
  const loaded = <Loaded {...props} />;
  return props.query.data === undefined ? <Page title={kind}>{loaded}</Page> : loaded;
}
