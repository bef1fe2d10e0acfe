import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { ConfirmSheet } from './ConfirmSheet';
import type { SchemaForm, Submission } from './useSchemaForm';

interface Props<Values> {
  form: SchemaForm<Values>;
  submission: Submission;
}

/** Asks before a screen closes on changes that are not saved. */
export function LeaveGuard<Values>({ form, submission }: Props<Values>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const hasChanges = useStore(form.store, ({ isDefaultValue }) => !isDefaultValue);
  // A form that succeeds leaves while it is still pending.
  usePreventRemove(hasChanges && !submission.pending, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmSheet
        destructive
        worksOffline
        title={t('app.leave.question')}
        message={t('app.leave.warning')}
        confirmLabel={t('app.leave.confirm')}
        onConfirm={async () => navigation.dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
