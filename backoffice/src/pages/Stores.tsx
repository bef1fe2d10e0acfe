import { adminRoutes, type ReviewedStore } from '@marketplace/contract/admin';
import { mediaRoutes, thumbnailWidths } from '@marketplace/contract/media';
import { routeUrl } from '@marketplace/contract/route';
import { storeStatuses } from '@marketplace/contract/stores';
import type { ReactNode } from 'react';
import { call } from '../api/client';
import { useList } from '../api/queries';
import { ActionDialog } from '../ui/ActionDialog';
import { useSearchBox, useStatusChips } from '../ui/filters';
import { inEnglish } from '../ui/format';
import { Page } from '../ui/Page';
import { PagedTable } from '../ui/PagedTable';
import { Moment, PersonLink } from '../ui/Values';

function Identity({ store }: { store: ReviewedStore }): ReactNode {
  const { name, logoKey: key, streetAddress, city, country, description } = store;
  const logo = { params: { key }, query: { width: thumbnailWidths[0] } };
  const place = [streetAddress, city, inEnglish({ key: `countries.${country}` })];
  return (
    <div className="store">
      <div className="logo" aria-hidden>
        {key ? <img src={routeUrl(mediaRoutes.readPhoto, logo)} alt="" /> : [...name][0]}
      </div>
      <div>
        <strong>{name}</strong>
        <small>{place.filter(Boolean).join(', ')}</small>
        <p className="typed">{description}</p>
      </div>
    </div>
  );
}

function Decisions({ store: { id, name, status } }: { store: ReviewedStore }): ReactNode {
  const params = { id };
  return (
    <div className="row">
      {status !== 'verified' && (
        <ActionDialog
          opener="Verify"
          main
          title={`Verify ${name}?`}
          submit="Verify store"
          send={() => call(adminRoutes.verifyStore, { params, body: { name } })}
          done={`${name} is verified.`}
        >
          It gets the badge, and people can find it, buy from it and send it offers and repairs.
        </ActionDialog>
      )}
      {status !== 'suspended' && (
        <ActionDialog
          opener="Suspend"
          title={`Suspend ${name}?`}
          fields={{ note: { label: 'Reason (optional)', hint: 'The owner reads it.', lines: 3 } }}
          submit="Suspend store"
          send={(body) => call(adminRoutes.suspendStore, { params, body })}
          done={`${name} is suspended.`}
        >
          The store and its products are hidden, and its open offers can’t be accepted or countered.
          Verifying it undoes this.
        </ActionDialog>
      )}
      {status !== 'pending' && (
        <ActionDialog
          opener="Rename"
          title={`Rename ${name}`}
          fields={{ name: { label: 'New name', defaultValue: name } }}
          submit="Rename store"
          send={(body) => call(adminRoutes.renameStore, { params, body })}
          done="The store is renamed."
        >
          The badge vouches for the name, so check that the owner trades under the new one.
        </ActionDialog>
      )}
    </div>
  );
}

export function Stores(): ReactNode {
  const [status, statusChips] = useStatusChips(storeStatuses);
  const [q, searchBox] = useSearchBox('Name or city');
  const stores = useList(adminRoutes.listStoresForReview, { query: { status, q } });
  return (
    <Page title="Stores" lead="A store trades only while it is verified.">
      <div className="filters">
        {statusChips}
        {searchBox}
      </div>
      <PagedTable
        list={stores}
        empty={q ? `No ${status} store matches. Try another status.` : `No store is ${status}.`}
        columns={{
          Store: (store) => <Identity store={store} />,
          Owner: ({ owner }) => <PersonLink person={owner} />,
          Opened: ({ createdAt }) => <Moment at={createdAt} />,
          Actions: (store) => <Decisions store={store} />,
        }}
      />
    </Page>
  );
}
