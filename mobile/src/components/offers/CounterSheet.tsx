import { formatAmount, parseEuros } from '@marketplace/contract/money';
import { counterOffer, offerRoutes, quickCounters, type Offer } from '@marketplace/contract/offers';
import type { ReactNode } from 'react';
import { useMove } from '../../api/moves';
import { useLocale } from '../../lib/i18n';
import { NoteField } from '../deals/Notes';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chips';
import { SubmitButton } from '../ui/FormScreen';
import { PriceField, typedPrice } from '../ui/PriceField';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/Stack';
import { bind, useSchemaForm } from '../ui/useSchemaForm';
import { differenceOf } from './OfferPrices';

const counterForm = {
  schema: counterOffer.extend({ priceCents: typedPrice() }),
  defaultValues: { priceCents: '', note: '' },
};

export function CounterSheet({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const counter = useMove('offer', offerRoutes.counterOffer);
  const { form, submission } = useSchemaForm({
    ...counterForm,
    onSubmit: (body) => counter.mutateAsync({ params: { id: offer.id }, body }).then(onClose),
  });
  const asking = offer.askingPriceCents;

  function centsOf(typed: string): number | undefined {
    const parsed = parseEuros(typed, language);
    return 'cents' in parsed ? parsed.cents : undefined;
  }

  return (
    <Sheet title={t('offers.counter.title')} onClose={onClose}>
      <AppText>{t('offers.counter.message', { name: offer.senderName, price: asking })}</AppText>
      <form.Field name="priceCents">
        {(field) => {
          const typed = centsOf(field.state.value);
          return (
            <Stack gap="md">
              <Row wrap>
                {quickCounters(asking).map(({ percent, priceCents }) => (
                  <Chip
                    key={percent}
                    label={t('offers.counter.percentOff', { percent })}
                    selected={priceCents === typed}
                    onPress={() => field.handleChange(formatAmount(priceCents, language))}
                  />
                ))}
              </Row>
              <PriceField
                label={t('offers.counter.price')}
                hint={typed && typed !== asking ? differenceOf(typed, asking, locale) : undefined}
                onSubmitEditing={submission.submit}
                {...bind(field)}
              />
            </Stack>
          );
        }}
      </form.Field>
      <form.Field name="note">
        {(field) => <NoteField reader={offer.senderName} {...bind(field)} />}
      </form.Field>
      <form.Subscribe selector={({ values }) => centsOf(values.priceCents)}>
        {(price) => (
          <SubmitButton
            submission={submission}
            label={
              price ? t('offers.counter.send', { price }) : t('offers.counter.sendWithoutPrice')
            }
          />
        )}
      </form.Subscribe>
    </Sheet>
  );
}
