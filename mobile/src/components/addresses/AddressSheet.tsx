import { newAddress, type Address } from '@marketplace/contract/addresses';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useAccount } from '../../api/account';
import { useAddAddress } from '../../api/addresses';
import { deviceCountry } from '../../lib/deviceCountry';
import { useLocale } from '../../lib/i18n';
import { CountryField } from '../ui/CountryField';
import { SubmitButton } from '../ui/FormScreen';
import { Sheet } from '../ui/Sheet';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { bind, useSchemaForm, type SchemaForm, type Submission } from '../ui/useSchemaForm';

type Line = 'name' | 'line1' | 'line2' | 'postalCode' | 'city';
type Values = Record<Line, string> & { country: Address['country'] | undefined };

interface AddressForm {
  form: SchemaForm<Values>;
  submission: Submission;
}

/** It lives outside the sheet, so that closing the sheet by accident loses nothing. */
export function useAddressForm(onSaved: (address: Address) => void): AddressForm {
  const add = useAddAddress();
  const name = useAccount().displayName;
  const { form, submission }: AddressForm = useSchemaForm({
    schema: newAddress,
    defaultValues: {
      name,
      line1: '',
      line2: '',
      postalCode: '',
      city: '',
      country: deviceCountry(),
    },
    async onSubmit(body) {
      onSaved(await add.mutateAsync({ body }));
      form.reset();
    },
  });
  return { form, submission };
}

export function AddressSheet({
  form,
  submission,
  onClose,
}: AddressForm & { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const line1 = useRef<TextInput>(null);
  const line2 = useRef<TextInput>(null);
  const postalCode = useRef<TextInput>(null);
  const city = useRef<TextInput>(null);

  const line = (name: Line, props: Partial<TextFieldProps>): ReactNode => (
    <form.Field name={name}>
      {(field) => <TextField label={t(`addresses.${name}`)} {...props} {...bind(field)} />}
    </form.Field>
  );

  return (
    <Sheet title={t('addresses.add')} onClose={onClose}>
      {line('name', { kind: 'name', next: line1 })}
      {line('line1', { autoComplete: 'address-line1', ref: line1, next: line2 })}
      {line('line2', {
        autoComplete: 'address-line2',
        ref: line2,
        next: postalCode,
        optional: true,
      })}
      {line('postalCode', {
        kind: 'code',
        autoComplete: 'postal-code',
        ref: postalCode,
        next: city,
      })}
      {line('city', { autoCapitalize: 'words', ref: city })}
      <form.Field name="country">{(field) => <CountryField {...bind(field)} />}</form.Field>
      <SubmitButton submission={submission} label={t('addresses.save')} />
    </Sheet>
  );
}
