import type { ReactNode } from 'react';
import { tomorrow } from '../../lib/calendarDay';
import { useLocale } from '../../lib/i18n';
import { AddressPicker } from '../addresses/AddressPicker';
import { DayInput } from '../ui/DayInput';
import { FieldFrame } from '../ui/FieldFrame';
import { bind, type SchemaForm } from '../ui/useSchemaForm';
import type { RepairValues } from './repairValues';

export function PickupFields({ form }: { form: SchemaForm<RepairValues> }): ReactNode {
  const { t } = useLocale();
  const dayLabel = t('repairs.preferredDate');
  return (
    <>
      <form.Field name="pickupAddressId">
        {(field) => (
          <AddressPicker
            label={t('repairs.pickupAddress')}
            value={field.state.value ?? ''}
            onChange={(id) => field.handleChange(id || null)}
            error={bind(field).error}
          />
        )}
      </form.Field>
      <form.Field name="preferredDate">
        {(field) => (
          <FieldFrame label={dayLabel} error={bind(field).error}>
            <DayInput
              label={dayLabel}
              earliest={tomorrow()}
              value={field.state.value ?? ''}
              onChange={(day) => field.handleChange(day || null)}
            />
          </FieldFrame>
        )}
      </form.Field>
    </>
  );
}
