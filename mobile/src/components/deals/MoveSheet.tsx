import { note } from '@marketplace/contract/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { AppText } from '../ui/AppText';
import { SubmitButton } from '../ui/FormScreen';
import { Sheet } from '../ui/Sheet';
import { bind, useSchemaForm } from '../ui/useSchemaForm';
import { NoteField } from './Notes';

interface Props {
  title: string;
  /** What will happen. */
  message: string;
  /** Names the deed and its amount. */
  confirmLabel: string;
  destructive?: boolean;
  /** The other party, who reads the note. */
  reader: string;
  requiredNoteLabel?: string;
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
  reader,
  requiredNoteLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { form, submission } = useSchemaForm({
    ...noteForm,
    onSubmit: (body) => onConfirm(body).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <form.Field name="note">
        {(field) => (
          <NoteField reader={reader} requiredLabel={requiredNoteLabel} {...bind(field)} />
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
