import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { calendarDay, startOfDay } from '../../lib/calendarDay';
import { useLocale } from '../../lib/i18n';
import type { DayInputProps } from './dayInputProps';
import { Row } from './Stack';

export function DayInput({ label, value, earliest, onChange }: DayInputProps): ReactNode {
  const { language } = useLocale();
  return (
    <Row>
      <DateTimePicker
        mode="date"
        display="compact"
        accessibilityLabel={label}
        locale={language === 'en' ? 'en-GB' : language}
        value={startOfDay(value || earliest)}
        // A draft's day may have passed. Showing another would hide why the form refuses it.
        minimumDate={startOfDay(value && value < earliest ? value : earliest)}
        onValueChange={(_, date) => onChange(calendarDay(date))}
      />
    </Row>
  );
}
