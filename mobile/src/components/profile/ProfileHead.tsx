import type { User } from '@marketplace/contract/accounts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { AppText, Heading } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Figure, Figures } from '../ui/Figures';
import { Stack } from '../ui/Stack';

export function ProfileHead({ account }: { account: User }): ReactNode {
  const { t, euros, language } = useLocale();
  return (
    <Stack gap="xl">
      <Stack gap="xs" style={styles.person}>
        <Avatar name={account.displayName} size={88} />
        <Heading size="title" centered>
          {account.displayName}
        </Heading>
        <AppText size="small" color="muted" centered>
          {account.email}
        </AppText>
      </Stack>
      <Figures>
        <Figure label={t('profile.balance')} value={euros(account.walletBalanceCents)} />
        <Figure
          label={t('profile.points')}
          value={account.loyaltyPoints.toLocaleString(language)}
        />
      </Figures>
    </Stack>
  );
}

const styles = StyleSheet.create({ person: { alignItems: 'center' } });
