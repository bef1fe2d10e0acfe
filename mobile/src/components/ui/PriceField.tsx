import type { Range } from '@marketplace/contract/limits';
import { formatAmount, parseEuros } from '@marketplace/contract/money';
import { problem } from '@marketplace/contract/problems';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { currentLocale, useLocale } from '../../lib/i18n';
import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';

/** The schema of a `PriceField`: the form holds what was typed, and submits cents. */
export function typedPrice(range?: Range): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const parsed = parseEuros(typed, currentLocale().language, range);
    if ('cents' in parsed) return parsed.cents;
    context.addIssue(problem(parsed.problem.key, parsed.problem.params));
    return z.NEVER;
  });
}

/** On leaving the field, the amount is written out as it was understood. */
export function PriceField({ range, ...props }: TextFieldProps & { range?: Range }): ReactNode {
  const { language } = useLocale();
  return (
    <TextField
      {...props}
      kind="decimal"
      leading={
        <AppText aria-hidden color="muted">
          €
        </AppText>
      }
      onBlur={(event) => {
        const parsed = parseEuros(props.value, language, range);
        if ('cents' in parsed) props.onChange(formatAmount(parsed.cents, language));
        props.onBlur?.(event);
      }}
    />
  );
}
