import { passwordLength, signUpForm } from '@marketplace/contract/accounts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useSignUp } from '../../api/account';
import { ProviderSignIn } from '../../components/auth/ProviderSignIn';
import { Button } from '../../components/ui/Button';
import { SubmitButton } from '../../components/ui/FormScreen';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { TextField } from '../../components/ui/TextField';
import { bind, useSchemaForm } from '../../components/ui/useSchemaForm';
import { useLocale } from '../../lib/i18n';

export function SignUpScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const signUp = useSignUp();
  const { form, submission } = useSchemaForm({
    schema: signUpForm,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: (body) => signUp.mutateAsync({ body }),
  });

  return (
    <Screen refusals={submission.refusals}>
      <form.Field name="displayName">
        {(field) => (
          <TextField
            kind="name"
            label={t('auth.displayName')}
            hint={t('auth.displayNameHint')}
            next={email}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="email">
        {(field) => (
          <TextField
            ref={email}
            kind="email"
            label={t('auth.email')}
            next={password}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <TextField
            ref={password}
            kind="newPassword"
            label={t('auth.password')}
            hint={t('auth.passwordHint', { min: passwordLength.min })}
            onSubmitEditing={submission.submit}
            {...bind(field)}
          />
        )}
      </form.Field>
      <Stack gap="sm">
        <SubmitButton submission={submission} label={t('auth.createAccount')} />
        <ProviderSignIn />
        <Button
          kind="link"
          label={t('auth.toSignIn')}
          onPress={() => navigation.dispatch(StackActions.popTo('SignIn'))}
        />
      </Stack>
    </Screen>
  );
}
