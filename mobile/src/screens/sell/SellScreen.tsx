import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDraft } from '../../components/drafts/useDraft';
import { OfferForm } from '../../components/sell/OfferForm';
import type { OfferValues } from '../../components/sell/offerValues';
import { Prefill } from '../../components/sell/Prefill';

/** `from` is a closed offer to send again. */
type Props = StaticScreenProps<{ from?: string } | undefined>;

export default function SellScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const { draft, edition } = useDraft<OfferValues>('offer');
  const from = route.params?.from;
  const forgetFrom = (): void => navigation.dispatch(CommonActions.setParams({ from: undefined }));
  return (
    <>
      <OfferForm key={edition} draft={draft} />
      {from && <Prefill key={from} offerId={from} draft={draft} onDone={forgetFrom} />}
    </>
  );
}
