import type { ReactNode } from 'react';
import { z } from 'zod';
import { useLocale } from '../../lib/i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { SubmitButton } from './FormScreen';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { useSchemaForm } from './useSchemaForm';

interface Props {
  title: string;
  /** What will happen. */
  message: string;
  /** Names the deed and its amount, never just "OK". */
  confirmLabel: string;
  destructive?: boolean;
  /** For a deed that stays on the device. */
  worksOffline?: boolean;
  /** The sheet closes when this succeeds, and shows the `ApiError` if it fails. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

const noFields = { schema: z.object({}), defaultValues: {} };

/** Asks once before a write that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  destructive,
  worksOffline,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useLocale();
  const { submission } = useSchemaForm({ ...noFields, onSubmit: () => onConfirm().then(onClose) });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <Stack gap="sm">
        <SubmitButton
          submission={submission}
          label={confirmLabel}
          worksOffline={worksOffline}
          kind={destructive ? 'danger' : 'primary'}
        />
        <Button kind="outline" label={t('app.cancel')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
