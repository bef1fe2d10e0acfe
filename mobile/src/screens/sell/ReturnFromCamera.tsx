import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { recoverPendingPhotos, type DraftName } from '../../lib/drafts/draft';
import { useSession } from '../../lib/session';

/** After Android has closed the app under the camera, goes back to the form with its photo. */
export function ReturnFromCamera(): ReactNode {
  const accountId = useSession().user.id;
  const { navigate } = useNavigation();
  const reopen = useEffectEvent((name: DraftName | undefined) => {
    if (name === 'offer') navigate('Tabs', { screen: 'Sell' });
    if (name === 'repair') navigate('NewRepair');
  });
  useEffect(() => {
    // A photo that cannot be read any more leaves the draft as it was.
    recoverPendingPhotos(accountId).then(
      (name) => reopen(name),
      () => undefined,
    );
  }, [accountId]);
  return null;
}
