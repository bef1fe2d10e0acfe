import { quantityRange } from '@marketplace/contract/cart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';

interface Props {
  /** Names what is counted, for a screen reader. */
  title: string;
  value: number;
  onStep: (step: 1 | -1) => void;
  /** At one, the minus becomes a bin that steps down to zero. */
  removes?: boolean;
  disabled?: boolean;
}

export function Stepper({ title, value, onStep, removes, disabled }: Props): ReactNode {
  const { t } = useLocale();
  const isBin = removes && value === 1;
  return (
    <Row gap="none" role="group" aria-label={t('cart.quantityOf', { title })} style={styles.pill}>
      <IconButton
        icon={isBin ? 'trash-outline' : 'remove'}
        label={isBin ? t('cart.remove', { title }) : t('cart.fewer')}
        disabled={disabled || (value === 1 && !removes)}
        onPress={() => onStep(-1)}
      />
      <AppText bold centered aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('cart.more')}
        disabled={disabled || value === quantityRange.max}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: { borderRadius: theme.radius.pill, backgroundColor: theme.colors.surface },
  value: { minWidth: theme.space.xl },
}));
