import { adminRoutes } from '@marketplace/contract/admin';
import type { ReactNode } from 'react';
import { call } from '../api/client';
import { ActionForm } from '../ui/ActionForm';
import { Page } from '../ui/Page';

export function Updates(): ReactNode {
  return (
    <Page
      title="Updates"
      lead="An update reaches everybody as a notification, and can’t be taken back."
    >
      <ActionForm
        fields={{
          en: {
            label: 'English',
            hint: 'Also sent for a language that you leave empty.',
            lines: 3,
          },
          fr: { label: 'French', lang: 'fr', lines: 3 },
          de: { label: 'German', lang: 'de', lines: 3 },
          nl: { label: 'Dutch', lang: 'nl', lines: 3 },
        }}
        submit="Send to everybody"
        send={(body, sending) => call(adminRoutes.sendUpdate, { body }, sending)}
        done="The update is on its way."
      />
    </Page>
  );
}
