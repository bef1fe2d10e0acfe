import type { Photo } from '@marketplace/contract/media';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { AppText, ErrorText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Thumbnail } from '../ui/RemotePhoto';
import { Row } from '../ui/Stack';

interface Props {
  title: string;
  line: { cover: Photo | null; unitPriceCents: number; quantity: number };
  /** Why it cannot be bought as it stands. */
  problem?: string;
  /** It counts towards no total. */
  leftOut?: boolean;
}

/** A line of a checkout or an order, which can no longer be changed. */
export function PricedLine({ title, line, problem, leftOut }: Props): ReactNode {
  const { euros } = useLocale();
  const { cover, unitPriceCents, quantity } = line;
  return (
    <ListRow leading={<Thumbnail isPublic photo={cover} />} title={<AppText bold>{title}</AppText>}>
      <Row spread wrap gap="xs">
        <AppText size="small" color="muted">{`${quantity} × ${euros(unitPriceCents)}`}</AppText>
        {!leftOut && <AppText bold>{euros(quantity * unitPriceCents)}</AppText>}
      </Row>
      <ErrorText>{problem}</ErrorText>
    </ListRow>
  );
}
