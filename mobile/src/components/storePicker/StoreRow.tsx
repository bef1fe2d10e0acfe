import type { Store } from '@marketplace/contract/stores';
import { text, type Text } from '@marketplace/contract/texts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { StoreLine } from '../deals/StoreLine';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';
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
    <Stack fill>
      <StoreLine store={store}>
        {store.usualReplySeconds !== null && (
          <AppText size="small" color="success">
            {t(replyTime(store.usualReplySeconds))}
          </AppText>
        )}
      </StoreLine>
    </Stack>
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
