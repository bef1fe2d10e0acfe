import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useOnline } from '../../lib/online';
import { AppText, ErrorText } from './AppText';
import { Button, type ButtonKind } from './Button';
import { useLargeText } from './largeText';
import { Screen } from './Screen';
import { Stack } from './Stack';
import { OfflineReason } from './States';
import type { Submission } from './useSchemaForm';

interface SubmitProps {
  submission: Pick<Submission, 'submit' | 'pending' | 'failure'>;
  label: string;
  kind?: ButtonKind;
  worksOffline?: boolean;
}

/** Sends a form. It shows why that failed, and is disabled offline, with the reason. */
export function SubmitButton({ submission, label, kind, worksOffline }: SubmitProps): ReactNode {
  const canSend = useOnline() || worksOffline;
  return (
    <Stack gap="sm">
      <ErrorText centered>{canSend && submission.failure}</ErrorText>
      <Button
        label={label}
        kind={kind}
        busy={submission.pending}
        disabled={!canSend}
        onPress={submission.submit}
      />
      {!canSend && <OfflineReason />}
    </Stack>
  );
}

interface FormScreenProps {
  submission: Submission;
  submitLabel: string;
  /** A line under the button. */
  footnote?: string;
  children: ReactNode;
}

/** Scrolling fields over a pinned button that the keyboard never hides. */
export function FormScreen({
  submission,
  submitLabel,
  footnote,
  children,
}: FormScreenProps): ReactNode {
  // Pinned, large text would leave the fields no room.
  const isLarge = useLargeText();
  const note = footnote && <Footnote>{footnote}</Footnote>;
  return (
    <Screen
      refusals={submission.refusals}
      footer={
        <>
          <SubmitButton submission={submission} label={submitLabel} />
          {!isLarge && note}
        </>
      }
    >
      {children}
      {isLarge && note}
    </Screen>
  );
}

/** It gives way to the keyboard and to the offline notice, which leave the fields little room. */
function Footnote({ children }: { children: string }): ReactNode {
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setTyping(true));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setTyping(false));
    return () => [shown, hidden].forEach((listener) => listener.remove());
  }, []);
  if (!useOnline() || typing) return null;
  return (
    <AppText size="small" color="muted" centered>
      {children}
    </AppText>
  );
}
