import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { FactsBox } from '../ui/FactsBox';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface Props extends Pick<TextFieldProps, 'value' | 'onChange' | 'error'> {
  /** Who will read it. */
  reader: string;
  /** For a move that the server refuses without a note. */
  requiredLabel?: string;
}

/** The note that any move may carry. */
export function NoteField({ reader, requiredLabel, ...field }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <TextField
      kind="message"
      label={requiredLabel ?? t('deals.noteFor', { name: reader })}
      optional={!requiredLabel}
      {...field}
    />
  );
}

export function StoreNote({ note }: { note: string | null }): ReactNode {
  const { t } = useLocale();
  if (!note) return null;
  return (
    <FactsBox title={t('deals.storeNote')}>
      <AppText selectable>{note}</AppText>
    </FactsBox>
  );
}
