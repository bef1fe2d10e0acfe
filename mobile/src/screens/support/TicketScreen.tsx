import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTicket } from '../../api/support';
import { useMarkSeen } from '../../components/notifications/useMarkSeen';
import { ReplyForm } from '../../components/support/ReplyForm';
import { TicketThread } from '../../components/support/TicketThread';
import { Screen } from '../../components/ui/Screen';
import { BoxesSkeleton } from '../../components/ui/Skeleton';
import { Awaiting } from '../../components/ui/States';

export default function TicketScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useTicket(route.params.id);
  const ticket = query.data;
  useMarkSeen(ticket?.id);
  if (!ticket) {
    return (
      <Screen>
        <Awaiting query={query} skeleton={<BoxesSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen footer={<ReplyForm key={ticket.id} ticket={ticket} />}>
      <TicketThread ticket={ticket} />
    </Screen>
  );
}
