import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useOwnStore } from '../../api/ownStore';
import { useLocale } from '../../lib/i18n';
import { useMarkSeen } from '../notifications/useMarkSeen';
import { AppText, Heading } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { VerifiedBadge } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { Row, Stack } from '../ui/Stack';

/**
 * The owner's store, the way to its details, and why it cannot trade if it cannot.
 * It does not scroll, so its text grows little, to leave the tabs their room.
 */
export function StoreHead(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { data: store } = useOwnStore();
  useMarkSeen(store?.id);
  if (!store) return <Row style={styles.head} />;

  const { name, logoKey, status } = store;
  return (
    <Stack gap="sm" style={styles.head}>
      <Row gap="md">
        <Avatar name={name} logoKey={logoKey} />
        <Row fill gap="xs">
          <Heading size="body" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {name}
          </Heading>
          {status === 'verified' && <VerifiedBadge />}
        </Row>
        <IconButton
          icon="create-outline"
          label={t('myStore.edit')}
          onPress={() => navigate('StoreDetails')}
        />
      </Row>
      {status !== 'verified' && (
        <Stack gap="sm" role="status" style={styles.notice}>
          <AppText
            bold
            color={status === 'suspended' ? 'danger' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {t(`myStore.${status}`)}
          </AppText>
          <AppText size="small" maxFontSizeMultiplier={1.3}>
            {t(`myStore.${status}Hint`)}
          </AppText>
          {status === 'suspended' && (
            <Button
              compact
              kind="outline"
              label={t('support.write')}
              onPress={() => navigate('NewTicket', { subject: t('myStore.suspended') })}
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  head: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.size.form,
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.lg,
  },
  notice: {
    padding: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  },
}));
