import { replyForm, type Ticket } from '@marketplace/contract/support';
import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useReplyToTicket } from '../../api/support';
import { useLocale } from '../../lib/i18n';
import { showToast } from '../../lib/toasts';
import { Button } from '../ui/Button';
import { SubmitButton } from '../ui/FormScreen';
import { LeaveGuard } from '../ui/LeaveGuard';
import { DisabledReason } from '../ui/States';
import { TextField } from '../ui/TextField';
import { bind, useSchemaForm } from '../ui/useSchemaForm';

export function ReplyForm({ ticket: { id, subject, status } }: { ticket: Ticket }): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const reply = useReplyToTicket();
  const { form, submission } = useSchemaForm({
    schema: replyForm,
    defaultValues: { body: '' },
    async onSubmit(body) {
      await reply.mutateAsync({ params: { id }, body });
      form.reset();
      showToast(t('support.replySent'));
    },
  });
  const isTyping = useStore(form.store, ({ values }) => values.body !== '');

  return (
    <>
      {/* A reply that was begun stays, to be copied, when support closes the ticket meanwhile. */}
      {(status !== 'closed' || isTyping) && (
        <form.Field name="body">
          {(field) => (
            <TextField
              hideLabel
              kind="message"
              label={t('support.reply')}
              placeholder={t('support.reply')}
              {...bind(field)}
            />
          )}
        </form.Field>
      )}
      {status === 'closed' ? (
        <>
          <DisabledReason>{t('support.isClosed')}</DisabledReason>
          <Button label={t('support.write')} onPress={() => navigate('NewTicket', { subject })} />
        </>
      ) : (
        <SubmitButton submission={submission} label={t('support.send')} />
      )}
      <LeaveGuard form={form} submission={submission} />
    </>
  );
}
