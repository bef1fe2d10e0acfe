import { addressLines } from '@marketplace/contract/addresses';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';

export function AddressText({
  address,
}: {
  address: Parameters<typeof addressLines>[0];
}): ReactNode {
  const { t } = useLocale();
  return (
    <AppText selectable>
      {addressLines(address, t(`countries.${address.country}`)).join('\n')}
    </AppText>
  );
}
