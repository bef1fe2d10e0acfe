import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

/** Says why the cart holds fewer than were asked for. */
export function CapNotice({ cappedAt }: { cappedAt: number | null | undefined }): ReactNode {
  const { t } = useLocale();
  if (!cappedAt) return null;
  return (
    <Row role="alert" aria-live="polite">
      <Icon name="information-circle" size={20} color="tint" />
      <AppText size="small" maxFontSizeMultiplier={1.5}>
        {t('cart.capped', { stock: cappedAt })}
      </AppText>
    </Row>
  );
}
