import type { StoreDetails } from '@marketplace/contract/ownStore';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../api/account';
import { useCreateStore, useEditStore, useOwnStore } from '../../api/ownStore';
import { StoreForm } from '../../components/store/StoreForm';
import { Screen } from '../../components/ui/Screen';
import { BoxesSkeleton } from '../../components/ui/Skeleton';
import { Awaiting } from '../../components/ui/States';
import { useLocale } from '../../lib/i18n';
import { showToast } from '../../lib/toasts';

/** Creates the person's store, or edits the one that they have. */
export default function StoreDetailsScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { storeId } = useAccount();
  const query = useOwnStore();
  const create = useCreateStore();
  const edit = useEditStore();

  async function save(body: StoreDetails): Promise<void> {
    await (storeId ? edit.mutateAsync({ body }) : create.mutateAsync({ body }));
    showToast(t('myStore.saved'));
    navigation.dispatch(StackActions.popTo('MyStore'));
  }

  if (storeId && !query.data && create.isIdle) {
    return (
      <Screen>
        <Awaiting query={query} skeleton={<BoxesSkeleton />} />
      </Screen>
    );
  }
  return <StoreForm store={query.data} save={save} />;
}
