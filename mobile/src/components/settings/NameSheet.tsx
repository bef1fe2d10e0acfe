import { nameForm } from '@marketplace/contract/accounts';
import type { ReactNode } from 'react';
import { useUpdateAccount } from '../../api/settings';
import { useLocale } from '../../lib/i18n';
import { SubmitButton } from '../ui/FormScreen';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { bind, useSchemaForm } from '../ui/useSchemaForm';

interface Props {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const update = useUpdateAccount();
  const { form, submission } = useSchemaForm({
    schema: nameForm,
    defaultValues: { displayName },
    onSubmit: (body) => update.mutateAsync({ body }).then(onClose),
  });
  return (
    <Sheet title={t('settings.changeName')} onClose={onClose}>
      <form.Field name="displayName">
        {(field) => (
          <TextField
            kind="name"
            label={t('auth.displayName')}
            hint={t('auth.displayNameHint')}
            onSubmitEditing={submission.submit}
            {...bind(field)}
          />
        )}
      </form.Field>
      <SubmitButton submission={submission} label={t('settings.saveName')} />
    </Sheet>
  );
}
