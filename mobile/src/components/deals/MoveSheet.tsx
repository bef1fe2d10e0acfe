import { note } from '@marketplace/contract/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { SubmitButton } from '../ui/FormScreen';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { bind, useSchemaForm } from '../ui/useSchemaForm';

export interface MoveQuestion {
  title: string;
  /** What will happen. */
  message: string;
  /** Names the deed and its amount. */
  confirmLabel: string;
  destructive?: boolean;
  /** Takes the place of "Note (optional)", for a move that the server refuses without one. */
  requiredNoteLabel?: string;
}

interface Props extends MoveQuestion {
  onConfirm: (body: { note?: string }) => Promise<unknown>;
  onClose: () => void;
}

const noteForm = { schema: z.object({ note }), defaultValues: { note: '' } };

/** Asks once before a final move, and takes a note for the other side. */
export function MoveSheet({
  title,
  message,
  confirmLabel,
  destructive,
  requiredNoteLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useLocale();
  const { form, submission } = useSchemaForm({
    ...noteForm,
    onSubmit: (body) => onConfirm(body).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <form.Field name="note">
        {(field) => (
          <TextField
            label={requiredNoteLabel ?? t('deals.note')}
            optional={!requiredNoteLabel}
            onSubmitEditing={submission.submit}
            {...bind(field)}
          />
        )}
      </form.Field>
      <SubmitButton
        submission={submission}
        label={confirmLabel}
        kind={destructive ? 'danger' : 'primary'}
      />
    </Sheet>
  );
}
