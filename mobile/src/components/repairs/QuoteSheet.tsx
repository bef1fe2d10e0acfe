import { repairQuote, repairRoutes, type Repair } from '@marketplace/contract/repairs';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import { useMove } from '../../api/moves';
import { useLocale } from '../../lib/i18n';
import { NoteField } from '../deals/Notes';
import { SubmitButton } from '../ui/FormScreen';
import { PriceField, typedPrice } from '../ui/PriceField';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { bind, useSchemaForm } from '../ui/useSchemaForm';

const quoteForm = {
  schema: repairQuote.extend({
    quoteCents: typedPrice(),
    quoteEtaDays: z.string().transform(Number).pipe(repairQuote.shape.quoteEtaDays),
  }),
  defaultValues: { quoteCents: '', quoteEtaDays: '', note: '' },
};

export function QuoteSheet({
  repair: { id, requesterName },
  onClose,
}: {
  repair: Repair;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const days = useRef<TextInput>(null);
  const quote = useMove('repair', repairRoutes.quoteRepair);
  const { form, submission } = useSchemaForm({
    ...quoteForm,
    onSubmit: (body) => quote.mutateAsync({ params: { id }, body }).then(onClose),
  });
  return (
    <Sheet title={t('repairs.quote.open')} onClose={onClose}>
      <form.Field name="quoteCents">
        {(field) => <PriceField label={t('repairs.quote.price')} next={days} {...bind(field)} />}
      </form.Field>
      <form.Field name="quoteEtaDays">
        {(field) => (
          <TextField ref={days} kind="whole" label={t('repairs.quote.days')} {...bind(field)} />
        )}
      </form.Field>
      <form.Field name="note">
        {(field) => <NoteField reader={requesterName} {...bind(field)} />}
      </form.Field>
      <SubmitButton submission={submission} label={t('repairs.quote.send')} />
    </Sheet>
  );
}
