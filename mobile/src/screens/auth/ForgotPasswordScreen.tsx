import { forgotPasswordForm, resetLinkMinutes } from '@marketplace/contract/accounts';
import type { ReactNode } from 'react';
import { useRequestPasswordReset } from '../../api/settings';
import { AppText } from '../../components/ui/AppText';
import { FormScreen } from '../../components/ui/FormScreen';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import { TextField } from '../../components/ui/TextField';
import { bind, useSchemaForm } from '../../components/ui/useSchemaForm';
import { useLocale } from '../../lib/i18n';

export default function ForgotPasswordScreen(): ReactNode {
  const { t } = useLocale();
  const request = useRequestPasswordReset();
  const { form, submission } = useSchemaForm({
    schema: forgotPasswordForm,
    defaultValues: { email: '' },
    onSubmit: (body) => request.mutateAsync({ body }),
  });

  if (request.isSuccess) {
    const { email } = request.variables.body;
    return (
      <Screen>
        <EmptyState
          icon="mail-outline"
          title={t('accounts.forgot.sent')}
          hint={t('accounts.forgot.sentHint', { email, minutes: resetLinkMinutes })}
          action={{ label: t('accounts.forgot.again'), onPress: request.reset }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen submission={submission} submitLabel={t('accounts.forgot.send')}>
      <AppText>{t('accounts.forgot.hint')}</AppText>
      <form.Field name="email">
        {(field) => (
          <TextField
            kind="email"
            label={t('auth.email')}
            onSubmitEditing={submission.submit}
            {...bind(field)}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
