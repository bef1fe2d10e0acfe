import type { WalletTransaction } from '@marketplace/contract/wallet';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

export function TransactionRow({ transaction }: { transaction: WalletTransaction }): ReactNode {
  const { t, euros, dateTime } = useLocale();
  const { amountCents, reason, note, createdAt } = transaction;
  const isCredit = amountCents > 0;
  return (
    <ListRow
      title={t(
        reason === 'offer_payout' && !isCredit ? 'wallet.offerPaid' : `wallet.reason.${reason}`,
      )}
      subtitle={dateTime(createdAt)}
      trailing={
        <AppText bold color={isCredit ? 'success' : 'text'}>
          {(isCredit ? '+' : '') + euros(amountCents)}
        </AppText>
      }
    >
      {note && <AppText size="small">{note}</AppText>}
    </ListRow>
  );
}
