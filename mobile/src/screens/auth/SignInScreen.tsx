import { signInForm } from '@marketplace/contract/accounts';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useSignIn } from '../../api/account';
import { Welcome } from '../../components/auth/Welcome';
import { Button } from '../../components/ui/Button';
import { SubmitButton } from '../../components/ui/FormScreen';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { TextField } from '../../components/ui/TextField';
import { bind, useSchemaForm } from '../../components/ui/useSchemaForm';
import { useLocale } from '../../lib/i18n';

export function SignInScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const password = useRef<TextInput>(null);
  const signIn = useSignIn();
  const { form, submission } = useSchemaForm({
    schema: signInForm,
    defaultValues: { email: '', password: '' },
    onSubmit: (body) => signIn.mutateAsync({ body }),
  });

  return (
    <Screen refusals={submission.refusals}>
      <Welcome />
      <form.Field name="email">
        {(field) => (
          <TextField kind="email" label={t('auth.email')} next={password} {...bind(field)} />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <TextField
            ref={password}
            kind="password"
            label={t('auth.password')}
            onSubmitEditing={submission.submit}
            {...bind(field)}
          />
        )}
      </form.Field>
      <Stack gap="sm">
        <SubmitButton submission={submission} label={t('auth.signIn')} />
        <Button
          kind="link"
          label={t('auth.toSignUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </Stack>
    </Screen>
  );
}
