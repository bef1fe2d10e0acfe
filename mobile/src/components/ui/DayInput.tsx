import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { calendarDay, startOfDay } from '../../lib/calendarDay';
import { useLocale } from '../../lib/i18n';
import { Button } from './Button';
import type { DayInputProps } from './dayInputProps';

/** Android's calendar is a dialog. iOS and the web have twins of this. */
export function DayInput({ label, value, earliest, onChange }: DayInputProps): ReactNode {
  const day = value || earliest;
  const shown = useLocale().date(day);
  return (
    <Button
      kind="outline"
      icon="calendar-outline"
      label={shown}
      aria-label={`${label}: ${shown}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          mode: 'date',
          value: startOfDay(day),
          minimumDate: startOfDay(earliest),
          onValueChange: (_, date) => onChange(calendarDay(date)),
        })
      }
    />
  );
}
