import type { TicketStatus, TicketSummary } from '@marketplace/contract/support';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Badge, type Tone } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';

const tones: Record<TicketStatus, Tone> = { open: 'neutral', answered: 'success', closed: 'muted' };

export function TicketState({ ticket }: { ticket: TicketSummary }): ReactNode {
  const { t, age } = useLocale();
  return (
    <Row wrap>
      <Badge label={t(`support.status.${ticket.status}`)} tone={tones[ticket.status]} />
      <AppText size="small" color="muted">
        {age(ticket.updatedAt)}
      </AppText>
    </Row>
  );
}

export function TicketRow({ ticket }: { ticket: TicketSummary }): ReactNode {
  const { navigate } = useNavigation();
  const { id, subject, body } = ticket;
  return (
    <ListRow title={subject} subtitle={body} onPress={() => navigate('Ticket', { id })}>
      <TicketState ticket={ticket} />
    </ListRow>
  );
}
