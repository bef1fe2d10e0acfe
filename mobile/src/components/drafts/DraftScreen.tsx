import { useState, type ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { useObservable } from '../../lib/observable';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FormScreen } from '../ui/FormScreen';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import type { DraftSending } from './useDraftForm';

interface Props {
  sending: DraftSending;
  submitLabel: string;
  footnote: string;
  children: ReactNode;
}

/** The frame of a form that is kept as a draft. */
export function DraftScreen({ sending, submitLabel, footnote, children }: Props): ReactNode {
  const { t } = useLocale();
  const { submission, waitingForPhotos, earlier } = sending;
  return (
    <FormScreen
      submission={submission}
      submitLabel={waitingForPhotos ? t('drafts.waitingForPhotos') : submitLabel}
      footnote={footnote}
    >
      {children}
      <DiscardButton {...sending} />
      {earlier && (
        <Sheet title={t('drafts.alreadySent')} onClose={earlier.dismiss}>
          <AppText>{t('drafts.alreadySentDetail')}</AppText>
          <Stack gap="sm">
            <Button label={t('drafts.viewSent')} onPress={earlier.open} />
            <Button kind="outline" label={t('drafts.sendAsWell')} onPress={earlier.sendAsWell} />
          </Stack>
        </Sheet>
      )}
    </FormScreen>
  );
}

function DiscardButton({ draft, submission }: DraftSending): ReactNode {
  const { t } = useLocale();
  const [asking, setAsking] = useState(false);
  if (!useObservable(draft.hasContent)) return null;
  const label = t('drafts.discard');
  return (
    <>
      <Button
        kind="link"
        label={label}
        disabled={submission.pending}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          destructive
          worksOffline
          title={t('drafts.discardQuestion')}
          message={t('drafts.discardWarning')}
          confirmLabel={label}
          onConfirm={async () => draft.clear()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
