import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { scalable } from '../../styles/type';
import { AppText } from './AppText';
import type { DayInputProps } from './dayInputProps';

export function DayInput({ label, value, earliest, onChange }: DayInputProps): ReactNode {
  const { theme, rt } = useUnistyles();
  const { date } = useLocale();
  return (
    <>
      <input
        type="date"
        aria-label={label}
        value={value}
        min={earliest}
        onChange={({ target }) => onChange(target.value)}
        style={{
          minHeight: theme.size.control,
          paddingInline: theme.space.md,
          border: `1px solid ${theme.colors.border}`,
          borderRadius: theme.radius.box,
          color: theme.colors.text,
          backgroundColor: theme.colors.background,
          colorScheme: rt.themeName,
          fontFamily: theme.fonts.regular,
          fontSize: scalable(theme.fontSize.body),
        }}
      />
      {/* The browser orders day and month by its own language, which need not be the app's. */}
      {value !== '' && (
        <AppText size="small" color="muted">
          {date(value)}
        </AppText>
      )}
    </>
  );
}
