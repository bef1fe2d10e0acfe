import type { Ticket, TicketReply } from '@marketplace/contract/support';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { AppText, Heading } from '../ui/AppText';
import { Stack } from '../ui/Stack';
import { TicketState } from './TicketRow';

export function TicketThread({ ticket }: { ticket: Ticket }): ReactNode {
  const { t, dateTime } = useLocale();
  const entries: TicketReply[] = [{ ...ticket, by: 'user' }, ...ticket.replies];
  return (
    <Stack>
      <Stack gap="sm">
        <Heading size="heading">{ticket.subject}</Heading>
        <TicketState ticket={ticket} />
      </Stack>
      {entries.map(({ id, by, body, createdAt }) => (
        <Stack key={id} gap="xs" style={styles.entry(by === 'support')}>
          <AppText size="small" color="muted">
            {`${t(by === 'support' ? 'support.title' : 'support.you')} · ${dateTime(createdAt)}`}
          </AppText>
          <AppText selectable>{body}</AppText>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  entry: (isAnswer: boolean) => ({
    padding: theme.space.md,
    borderWidth: 1,
    borderColor: isAnswer ? theme.colors.surface : theme.colors.border,
    borderRadius: theme.radius.box,
    backgroundColor: isAnswer ? theme.colors.surface : 'transparent',
  }),
}));
