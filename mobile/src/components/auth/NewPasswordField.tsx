import { passwordLength } from '@marketplace/contract/accounts';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function NewPasswordField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useLocale();
  return (
    <TextField
      kind="newPassword"
      label={t('accounts.newPassword')}
      hint={t('auth.passwordHint', { min: passwordLength.min })}
      {...props}
    />
  );
}
