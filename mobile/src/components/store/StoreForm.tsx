import type { Language } from '@marketplace/contract/languages';
import { formatAmount } from '@marketplace/contract/money';
import {
  shippingCentsRange,
  storeDetails,
  type OwnStore,
  type StoreDetails,
} from '@marketplace/contract/ownStore';
import { useRef, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { ApiError } from '../../lib/apiError';
import { deviceCountry } from '../../lib/deviceCountry';
import { useLocale } from '../../lib/i18n';
import { CountryField } from '../ui/CountryField';
import { FormScreen } from '../ui/FormScreen';
import { LeaveGuard } from '../ui/LeaveGuard';
import { PriceField, typedPrice } from '../ui/PriceField';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { bind, useSchemaForm } from '../ui/useSchemaForm';
import { LogoField } from './LogoField';

const schema = storeDetails.extend({
  shippingCents: z
    .string()
    .transform((typed) => typed.trim() || '0')
    .pipe(typedPrice(shippingCentsRange)),
});

type Values = Omit<StoreDetails, 'country' | 'streetAddress' | 'shippingCents'> & {
  country: StoreDetails['country'] | undefined;
  streetAddress: string;
  shippingCents: string;
};

function valuesOf(store: OwnStore | undefined, language: Language): Values {
  return {
    logoKey: store?.logoKey ?? null,
    name: store?.name ?? '',
    description: store?.description ?? '',
    country: store?.country ?? deviceCountry(),
    city: store?.city ?? '',
    streetAddress: store?.streetAddress ?? '',
    acceptsOffers: store?.acceptsOffers ?? true,
    acceptsRepairs: store?.acceptsRepairs ?? false,
    shippingCents: store?.shippingCents ? formatAmount(store.shippingCents, language) : '',
  };
}

interface Props {
  /** Absent for a new store. */
  store?: OwnStore;
  save: (details: StoreDetails) => Promise<void>;
}

export function StoreForm({ store, save }: Props): ReactNode {
  const { t, language } = useLocale();
  const [defaultValues] = useState(() => valuesOf(store, language));
  const logoUpload = useRef<Promise<boolean>>(undefined);

  async function saveWithLogo(details: StoreDetails): Promise<void> {
    if ((await logoUpload.current) === false) throw ApiError.of('photos.incomplete');
    await save({ ...details, logoKey: form.state.values.logoKey });
  }

  const { form, submission } = useSchemaForm({ schema, defaultValues, onSubmit: saveWithLogo });
  const isChecked = store && store.status !== 'pending';

  return (
    <FormScreen
      submission={submission}
      submitLabel={t(store ? 'myStore.form.save' : 'myStore.create')}
      footnote={store ? undefined : t('myStore.form.checkedFirst')}
    >
      <form.Field name="logoKey">
        {(field) => <LogoField {...bind(field)} upload={logoUpload} />}
      </form.Field>
      <form.Field name="name">
        {(field) => (
          <TextField
            label={t('myStore.form.name')}
            hint={t(isChecked ? 'myStore.nameFixed' : 'myStore.form.nameHint')}
            autoCapitalize="words"
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField
            optional
            kind="multiline"
            label={t('myStore.form.description')}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="country">{(field) => <CountryField {...bind(field)} />}</form.Field>
      <form.Field name="city">
        {(field) => (
          <TextField label={t('myStore.form.city')} autoCapitalize="words" {...bind(field)} />
        )}
      </form.Field>
      <form.Field name="streetAddress">
        {(field) => (
          <TextField
            optional
            label={t('myStore.form.street')}
            hint={t('myStore.form.streetHint')}
            autoComplete="street-address"
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="shippingCents">
        {(field) => (
          <PriceField
            optional
            label={t('myStore.form.shipping')}
            hint={t('myStore.form.shippingHint')}
            range={shippingCentsRange}
            {...bind(field)}
          />
        )}
      </form.Field>
      {(['acceptsOffers', 'acceptsRepairs'] as const).map((name) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <SwitchRow
              label={t(`myStore.form.${name}`)}
              hint={t(`myStore.form.${name}Hint`)}
              {...bind(field)}
            />
          )}
        </form.Field>
      ))}
      <LeaveGuard form={form} submission={submission} />
    </FormScreen>
  );
}
