import { passwordChangeForm } from '@marketplace/contract/accounts';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useChangePassword } from '../../api/settings';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { FormScreen } from '../../components/ui/FormScreen';
import { TextField } from '../../components/ui/TextField';
import { bind, useSchemaForm } from '../../components/ui/useSchemaForm';
import { useLocale } from '../../lib/i18n';
import { showToast } from '../../lib/toasts';

export default function ChangePasswordScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const newPassword = useRef<TextInput>(null);
  const change = useChangePassword();
  const { form, submission } = useSchemaForm({
    schema: passwordChangeForm,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      await change.mutateAsync({ body });
      showToast(t('accounts.passwordChanged'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      submission={submission}
      submitLabel={t('settings.changePassword')}
      footnote={t('settings.othersSignedOut')}
    >
      <form.Field name="currentPassword">
        {(field) => (
          <TextField
            kind="password"
            label={t('settings.currentPassword')}
            next={newPassword}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="newPassword">
        {(field) => (
          <NewPasswordField
            ref={newPassword}
            onSubmitEditing={submission.submit}
            {...bind(field)}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
