import type { StoreSummary } from '@marketplace/contract/stores';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { VerifiedBadge } from '../ui/Badge';
import { useLargeText } from '../ui/largeText';
import { Row, Stack } from '../ui/Stack';

const leavesBadgeRoom = { minWidth: 0 };

interface Props {
  store: StoreSummary;
  streetAddress?: string | null;
  /** Further lines. */
  children?: ReactNode;
}

/** A store's logo, name and place. */
export function StoreLine({ store, streetAddress, children }: Props): ReactNode {
  const { t } = useLocale();
  const isLarge = useLargeText();
  const place = [streetAddress, store.city, t(`countries.${store.country}`)].filter(Boolean);
  return (
    <Row gap="md">
      {!isLarge && <Avatar name={store.name} logoKey={store.logoKey} />}
      <Stack fill gap="none">
        <Row gap="xs">
          <AppText bold style={leavesBadgeRoom}>
            {store.name}
          </AppText>
          {store.status === 'verified' && <VerifiedBadge />}
        </Row>
        {/* Selectable text would swallow the tap on a picker's row. */}
        <AppText size="small" color="muted" selectable={Boolean(streetAddress)}>
          {place.join(', ')}
        </AppText>
        {children}
      </Stack>
    </Row>
  );
}
