import { adminDealRoutes } from '@marketplace/contract/adminDeals';
import { deviceAtShopStatuses } from '@marketplace/contract/repairFlow';
import { deviceName } from '@marketplace/contract/repairs';
import type { ReactNode } from 'react';
import { call } from '../api/client';
import { useList } from '../api/queries';
import { ActionDialog, reasonForBothParties } from '../ui/ActionDialog';
import { useSearchBox } from '../ui/filters';
import { asLabel } from '../ui/format';
import { Page } from '../ui/Page';
import { PagedTable } from '../ui/PagedTable';
import { Moment, PersonLink } from '../ui/Values';

export function Repairs(): ReactNode {
  const [q, searchBox] = useSearchBox('Requester’s email');
  const repairs = useList(adminDealRoutes.listOpenRepairs, { query: { q } });
  return (
    <Page title="Open repairs" lead="The longest silence first. Close one if its store is gone.">
      {searchBox}
      <PagedTable
        list={repairs}
        empty={q ? 'Nobody with that email address has an open repair.' : 'No repair is open.'}
        columns={{
          Repair: (repair) => (
            <>
              {deviceName(repair)}
              <small>{repair.storeName}</small>
            </>
          ),
          Requester: ({ requester }) => <PersonLink person={requester} />,
          Status: ({ status, updatedAt }) => (
            <>
              {asLabel(status)}
              <small>
                since <Moment at={updatedAt} />
              </small>
            </>
          ),
          Actions: ({ id, status, ...device }) => (
            <ActionDialog
              opener="Close"
              title={`Close the repair of ${deviceName(device)}?`}
              fields={reasonForBothParties}
              submit="Close repair"
              send={(body, sending) =>
                call(adminDealRoutes.closeRepair, { params: { id }, body }, sending)
              }
              done="The repair is closed."
            >
              It ends as cancelled.{' '}
              {deviceAtShopStatuses.includes(status) && 'The store may still have the device.'}
            </ActionDialog>
          ),
        }}
      />
    </Page>
  );
}
