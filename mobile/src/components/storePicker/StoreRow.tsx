import type { Store } from '@marketplace/contract/stores';
import { text, type Text } from '@marketplace/contract/texts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { VerifiedBadge } from '../ui/Badge';
import { Row, Stack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

/** Rounded up, since "within" is a promise. */
function replyTime(seconds: number): Text {
  const minutes = Math.max(1, Math.ceil(seconds / 300)) * 5;
  const hours = Math.ceil(seconds / 3600);
  if (minutes < 60) return text('storePicker.repliesIn.minutes', { count: minutes });
  if (hours < 48) return text('storePicker.repliesIn.hours', { count: hours });
  return text('storePicker.repliesIn.days', { count: Math.ceil(hours / 24) });
}

export function StoreFacts({ store }: { store: Store }): ReactNode {
  const { t } = useLocale();
  return (
    <Row fill gap="md">
      <Avatar name={store.name} logoKey={store.logoKey} />
      <Stack fill gap="none">
        <Row gap="xs">
          <AppText bold numberOfLines={2}>
            {store.name}
          </AppText>
          <VerifiedBadge />
        </Row>
        <AppText size="small" color="muted">
          {`${store.city}, ${t(`countries.${store.country}`)}`}
        </AppText>
        {store.usualReplySeconds !== null && (
          <AppText size="small" color="success">
            {t(replyTime(store.usualReplySeconds))}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}

export function StoreRow({
  store,
  onChoose,
}: {
  store: Store;
  onChoose: (store: Store) => void;
}): ReactNode {
  return (
    <Touchable style={styles.row} onPress={() => onChoose(store)}>
      <StoreFacts store={store} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', paddingVertical: theme.space.sm },
}));
