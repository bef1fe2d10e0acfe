import { ticketForm } from '@marketplace/contract/support';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useOpenTicket } from '../../api/support';
import { FormScreen } from '../../components/ui/FormScreen';
import { LeaveGuard } from '../../components/ui/LeaveGuard';
import { TextField } from '../../components/ui/TextField';
import { bind, useSchemaForm } from '../../components/ui/useSchemaForm';
import { useLocale } from '../../lib/i18n';

type Props = StaticScreenProps<{ subject?: string } | undefined>;

export default function NewTicketScreen({ route }: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const message = useRef<TextInput>(null);
  const openTicket = useOpenTicket();
  const { form, submission } = useSchemaForm({
    schema: ticketForm,
    defaultValues: { subject: route.params?.subject ?? '', body: '' },
    async onSubmit(body) {
      const { id } = await openTicket.mutateAsync({ body });
      navigation.dispatch(StackActions.replace('Ticket', { id }));
    },
  });

  return (
    <FormScreen submission={submission} submitLabel={t('support.send')}>
      <form.Field name="subject">
        {(field) => <TextField label={t('support.subject')} next={message} {...bind(field)} />}
      </form.Field>
      <form.Field name="body">
        {(field) => (
          <TextField
            ref={message}
            kind="multiline"
            label={t('support.message')}
            hint={t('support.messageHint')}
            {...bind(field)}
          />
        )}
      </form.Field>
      <LeaveGuard form={form} submission={submission} />
    </FormScreen>
  );
}
