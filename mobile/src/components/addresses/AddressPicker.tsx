import { addressLines, type AddressSnapshot } from '@marketplace/contract/addresses';
import { useEffect, useState, type ReactNode } from 'react';
import { useAddresses, useRemoveAddress } from '../../api/addresses';
import { useLocale } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ExplainedChoice } from '../ui/ExplainedChoice';
import { Bone, Skeleton } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { Awaiting } from '../ui/States';
import { AddressSheet, useAddressForm } from './AddressSheet';

interface Props {
  label: string;
  /** An address's id, or `''`. */
  value: string;
  onChange: (id: string) => void;
  error: string | undefined;
}

/** Chooses among the saved addresses, starting with the newest, and adds and removes them. */
export function AddressPicker({ label, value, onChange, error }: Props): ReactNode {
  const { t } = useLocale();
  const [sheet, setSheet] = useState<'add' | 'remove'>();
  const close = (): void => setSheet(undefined);
  const query = useAddresses();
  const remove = useRemoveAddress();
  const addressForm = useAddressForm(({ id }) => {
    onChange(id);
    close();
  });

  const saved = query.data;
  const chosen = saved?.find(({ id }) => id === value);
  const fallback = saved && !chosen ? (saved[0]?.id ?? '') : value;
  useEffect(() => {
    if (fallback !== value) onChange(fallback);
  }, [fallback, value, onChange]);

  const placeOf = (address: AddressSnapshot): string =>
    addressLines(address, t(`countries.${address.country}`))
      .slice(1)
      .join(', ');

  return (
    <Stack gap="sm">
      <ExplainedChoice
        label={label}
        options={(saved ?? []).map((address) => ({
          value: address.id,
          label: address.name,
          meaning: placeOf(address),
        }))}
        value={value}
        onChange={onChange}
        error={error}
      />
      {saved ? (
        <Row wrap spread>
          <Button
            kind="outline"
            icon="add"
            label={t('addresses.add')}
            onPress={() => setSheet('add')}
          />
          {chosen && (
            <Button kind="link" label={t('addresses.remove')} onPress={() => setSheet('remove')} />
          )}
        </Row>
      ) : (
        <Awaiting
          query={query}
          skeleton={
            <Skeleton>
              <Bone height={60} />
            </Skeleton>
          }
        />
      )}
      {sheet === 'add' && <AddressSheet {...addressForm} onClose={close} />}
      {sheet === 'remove' && chosen && (
        <ConfirmSheet
          destructive
          title={t('addresses.removeQuestion')}
          message={placeOf(chosen)}
          confirmLabel={t('addresses.remove')}
          onConfirm={() => remove.mutateAsync({ params: { id: chosen.id } })}
          onClose={close}
        />
      )}
    </Stack>
  );
}
