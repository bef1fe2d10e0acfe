import type { RecordRef } from '@marketplace/contract/records';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Gives the function that opens the screen of a record. */
export function useOpenRecord(): (record: RecordRef) => void {
  const { navigate } = useNavigation();
  return useCallback(
    ({ kind, id }) => {
      switch (kind) {
        case 'offer':
          return navigate('Offer', { id });
        case 'order':
          return navigate('Order', { id });
        case 'repair':
          return navigate('Repair', { id });
        case 'product':
          return navigate('Product', { id });
        case 'conversation':
          return navigate('Conversation', { id });
        case 'ticket':
          return navigate('Ticket', { id });
        case 'store':
          return navigate('MyStore');
        case 'account':
          return navigate('Tabs', { screen: 'Profile' }, { pop: true });
        default:
          return kind satisfies never;
      }
    },
    [navigate],
  );
}
