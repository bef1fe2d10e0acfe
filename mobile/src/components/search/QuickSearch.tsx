import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, ScrollView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useProducts } from '../../api/products';
import { useLocale } from '../../lib/i18n';
import { ProductRow } from '../catalogue/ProductRow';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { SearchField } from '../ui/SearchField';
import { RowsSkeleton } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { Awaiting } from '../ui/States';

const suggestionCount = 4;

/** The top bar, expanded into a search field with the first results beneath it. */
export function QuickSearch({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const field = useRef<TextInput>(null);
  const [q, setQ] = useState('');
  const results = useProducts({ q, sort: 'newest' }, q !== '');
  const suggestions = results.data?.slice(0, suggestionCount);

  function showAll(words: string): void {
    onClose();
    navigation.navigate('Search', words ? { q: words } : {});
  }

  function open(id: string): void {
    onClose();
    navigation.navigate('Product', { id });
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={t('search.title')}
      onRequestClose={onClose}
      // Android opens no keyboard for a field that took the focus before its window showed.
      onShow={() => field.current?.focus()}
    >
      <View style={styles.scrim} onTouchEnd={onClose} {...{ onClick: onClose }} />
      <View style={styles.panel(top)}>
        <Row gap="xs" style={styles.bar}>
          <IconButton icon="chevron-back" label={t('app.close')} onPress={onClose} />
          <Stack fill>
            <SearchField label={t('search.field')} ref={field} onPause={setQ} onSubmit={showAll} />
          </Stack>
        </Row>
        {q !== '' && (
          <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
            <View style={styles.results}>
              {suggestions?.map((product) => (
                <ProductRow key={product.id} product={product} onPress={() => open(product.id)} />
              )) ?? <Awaiting query={results} skeleton={<RowsSkeleton />} />}
              {suggestions?.length === 0 && (
                <AppText role="status" color="muted" centered style={styles.none}>
                  {t('search.none')}
                </AppText>
              )}
              {Boolean(suggestions?.length) && (
                <Button kind="link" label={t('search.allResults')} onPress={() => showAll(q)} />
              )}
            </View>
          </ScrollView>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: theme.colors.scrim },
  panel: (top: number) => ({
    maxHeight: '90%',
    paddingTop: top,
    backgroundColor: theme.colors.background,
  }),
  bar: { padding: theme.space.sm, paddingRight: theme.space.lg },
  results: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm },
  none: { padding: theme.space.lg },
}));
