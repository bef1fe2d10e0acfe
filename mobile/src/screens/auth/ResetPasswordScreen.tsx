import { passwordResetForm } from '@marketplace/contract/accounts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useResetPassword } from '../../api/settings';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { FormScreen } from '../../components/ui/FormScreen';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import { bind, useSchemaForm } from '../../components/ui/useSchemaForm';
import { useLocale } from '../../lib/i18n';
import { useIsSignedIn } from '../../lib/session';

type Props = StaticScreenProps<{ token?: string } | undefined>;

export default function ResetPasswordScreen({ route }: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const reset = useResetPassword();
  const { form, submission } = useSchemaForm({
    schema: passwordResetForm,
    defaultValues: { newPassword: '' },
    onSubmit: (values) =>
      reset.mutateAsync({
        body: { ...values, token: route.params?.token ?? '' },
        endsSession: true,
      }),
  });

  const start = { name: isSignedIn ? 'Tabs' : 'SignIn' } as const;
  if (reset.isSuccess) {
    return (
      <Screen>
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('accounts.passwordChanged')}
          hint={t('accounts.reset.doneHint')}
          action={{
            label: t(isSignedIn ? 'app.notFound.leave' : 'auth.signIn'),
            onPress: () => navigation.reset({ routes: [start] }),
          }}
        />
      </Screen>
    );
  }
  if (reset.error?.fields.token) {
    return (
      <Screen>
        <EmptyState
          icon="time-outline"
          title={t('accounts.reset.dead')}
          hint={t('accounts.resetLinkDead')}
          action={{
            label: t('accounts.reset.askAgain'),
            onPress: () => navigation.reset({ routes: [start, { name: 'ForgotPassword' }] }),
          }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      submission={submission}
      submitLabel={t('accounts.reset.save')}
      footnote={t('accounts.reset.footnote')}
    >
      <form.Field name="newPassword">
        {(field) => <NewPasswordField onSubmitEditing={submission.submit} {...bind(field)} />}
      </form.Field>
    </FormScreen>
  );
}
