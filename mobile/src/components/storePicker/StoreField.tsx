import { storeTakes, type Store, type StoreService } from '@marketplace/contract/stores';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { rememberStore, useRecentStores, useStore, useStores } from '../../api/stores';
import { deviceCountry } from '../../lib/deviceCountry';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { FieldFrame } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { StorePicker } from './StorePicker';
import { StoreFacts } from './StoreRow';

interface Props {
  service: StoreService;
  /** A store's id, or empty. */
  value: string;
  onChange: (storeId: string) => void;
  error: string | undefined;
}

export function StoreField({ service, value, onChange, error }: Props): ReactNode {
  const { t } = useLocale();
  const [picking, setPicking] = useState(false);
  const { data: store, error: unread } = useStore(value);
  // Read ahead, so that the picker opens at once, and also when the connection has gone.
  useStores({ accepts: service, q: '', near: deviceCountry() });
  useRecentStores(service);

  const choose = useCallback(
    (chosen: Store) => {
      rememberStore(chosen);
      onChange(chosen.id);
      setPicking(false);
    },
    [onChange],
  );

  const hasStopped = unread?.status === 404 || (store && !storeTakes(service, store));
  const problem = error ?? (hasStopped ? t(`stores.notTaking.${service}`) : undefined);
  return (
    <FieldFrame label={t('storePicker.label')} error={problem}>
      <Touchable
        aria-label={store && t('storePicker.change', { store: store.name })}
        style={styles.field(problem !== undefined)}
        onPress={() => setPicking(true)}
      >
        {store ? (
          <StoreFacts store={store} />
        ) : (
          <>
            <Icon name="storefront-outline" color="muted" />
            <AppText style={styles.prompt}>{t('storePicker.title')}</AppText>
          </>
        )}
        <Icon name="chevron-down" size={20} color="muted" />
      </Touchable>
      {picking && (
        <StorePicker service={service} onChoose={choose} onClose={() => setPicking(false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: (invalid: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    padding: theme.space.md,
    borderWidth: 1,
    borderColor: invalid ? theme.colors.danger : theme.colors.border,
    borderRadius: theme.radius.box,
  }),
  prompt: { flexGrow: 1 },
}));
