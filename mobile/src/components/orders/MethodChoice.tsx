import type { PaymentMethod } from '@marketplace/contract/orders';
import type { ReactNode } from 'react';
import { useAccount } from '../../api/account';
import { useLocale } from '../../lib/i18n';
import { ExplainedChoice } from '../ui/ExplainedChoice';

interface Props {
  methods: PaymentMethod[];
  totalCents: number;
  value: PaymentMethod | '';
  onChange: (method: PaymentMethod) => void;
  error: string | undefined;
}

export function MethodChoice({ methods, totalCents, ...field }: Props): ReactNode {
  const { t, euros } = useLocale();
  const balance = useAccount().walletBalanceCents;
  const options = methods.map((value) => {
    const label = t(`orders.method.${value}`);
    if (value !== 'app_wallet') return { value, label, meaning: t('checkout.onProviderPage') };
    const disabled = balance < totalCents;
    const meaning = disabled
      ? `${t('wallet.insufficient')} · ${euros(balance)}`
      : t('checkout.balance', { balance });
    return { value, label, meaning, disabled };
  });
  return <ExplainedChoice label={t('checkout.method')} options={options} {...field} />;
}
