import type { StoreSummary } from '@marketplace/contract/stores';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { VerifiedBadge } from '../ui/Badge';
import { Row, Stack } from '../ui/Stack';

/** A store's logo, name and place. */
export function StoreLine({
  store,
  streetAddress,
}: {
  store: StoreSummary;
  streetAddress?: string | null;
}): ReactNode {
  const { t } = useLocale();
  const place = [streetAddress, store.city, t(`countries.${store.country}`)].filter(Boolean);
  return (
    <Row gap="md">
      <Avatar name={store.name} logoKey={store.logoKey} />
      <Stack fill gap="xs">
        <Row gap="xs">
          <AppText bold>{store.name}</AppText>
          {store.status === 'verified' && <VerifiedBadge />}
        </Row>
        <AppText size="small" color="muted" selectable>
          {place.join(', ')}
        </AppText>
      </Stack>
    </Row>
  );
}
