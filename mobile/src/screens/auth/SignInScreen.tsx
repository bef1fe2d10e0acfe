import { signInForm } from '@marketplace/contract/accounts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useSignIn } from '../../api/account';
import { useSignInMethods } from '../../api/signInMethods';
import { ProviderSignIn } from '../../components/auth/ProviderSignIn';
import { Welcome } from '../../components/auth/Welcome';
import { Button } from '../../components/ui/Button';
import { SubmitButton } from '../../components/ui/FormScreen';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { TextField } from '../../components/ui/TextField';
import { bind, useSchemaForm } from '../../components/ui/useSchemaForm';
import { useLocale } from '../../lib/i18n';

type Props = StaticScreenProps<{ answer?: string } | undefined>;

export function SignInScreen({ route }: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const password = useRef<TextInput>(null);
  const methods = useSignInMethods();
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
        <ProviderSignIn answer={route.params?.answer} />
        {methods?.passwordReset && (
          <Button
            kind="link"
            label={t('accounts.forgot.title')}
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        )}
        <Button
          kind="link"
          label={t('auth.toSignUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </Stack>
    </Screen>
  );
}
