import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import {
  useBeginExternalSignIn,
  useFinishExternalSignIn,
  useSignInMethods,
} from '../../api/signInMethods';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { ErrorText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** The outside provider's button. On Sign in, it also finishes with the `answer` that came back. */
export function ProviderSignIn({ answer }: { answer?: string }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const name = useSignInMethods()?.providerName;
  const begin = useBeginExternalSignIn();
  const { mutate: finish, ...finishing } = useFinishExternalSignIn();

  // Android hands the answer over twice, as a link and as a result. As a parameter it counts once.
  useEffect(() => {
    if (answer) finish(answer);
  }, [answer, finish]);

  function start(): void {
    finishing.reset();
    begin.mutate(undefined, {
      onSuccess: (given) =>
        given && navigation.dispatch(StackActions.popTo('SignIn', { answer: given })),
    });
  }

  if (!name) return null;
  return (
    <>
      <Button
        kind="outline"
        icon="key-outline"
        label={t('accounts.external.continueWith', { name })}
        busy={begin.isPending || finishing.isPending}
        disabled={!isOnline}
        onPress={start}
      />
      <ErrorText centered>{(begin.error ?? finishing.error)?.message}</ErrorText>
    </>
  );
}
