import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../api/account';
import { useUnreadConversations } from '../../api/chat';
import { NoStore } from '../../components/store/NoStore';
import { StoreHead } from '../../components/store/StoreHead';
import { Screen } from '../../components/ui/Screen';
import { TabStrip } from '../../components/ui/TabStrip';
import { useLocale } from '../../lib/i18n';
import { storeTabs } from './storeTabs';

export default function MyStoreScreen({
  route,
}: StaticScreenProps<{ tab?: string } | undefined>): ReactNode {
  const { t } = useLocale();
  const { dispatch } = useNavigation();
  const unread = useUnreadConversations('store');
  const { storeId } = useAccount();
  if (!storeId) {
    return (
      <Screen>
        <NoStore />
      </Screen>
    );
  }

  const active = storeTabs.find(({ name }) => name === route.params?.tab) ?? storeTabs[0];
  return (
    <Screen scrolls={false}>
      <StoreHead />
      <TabStrip
        tabs={storeTabs.map(({ name, label }) => ({
          name,
          label: t(label),
          count: name === 'messages' ? unread : 0,
        }))}
        active={active.name}
        onChange={(tab) => dispatch(CommonActions.setParams({ tab }))}
      />
      <active.Content />
    </Screen>
  );
}
