import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { QuickSearch } from '../search/QuickSearch';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Opens the top bar's search. */
export function SearchBar(): ReactNode {
  const { t } = useLocale();
  const [searching, setSearching] = useState(false);
  return (
    <>
      <Touchable style={styles.bar} onPress={() => setSearching(true)}>
        <Icon name="search" size={20} color="muted" />
        <AppText color="muted">{t('search.field')}</AppText>
      </Touchable>
      {searching && <QuickSearch onClose={() => setSearching(false)} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.surface,
  },
}));
