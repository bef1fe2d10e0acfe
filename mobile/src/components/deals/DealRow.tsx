import type { Photo } from '@marketplace/contract/media';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Thumbnail } from '../ui/RemotePhoto';
import { Row } from '../ui/Stack';
import type { Standing } from './TurnBanner';

interface Props {
  cover: Photo | null;
  /** The cover is a product's. */
  isPublic?: boolean;
  title: string;
  /** Such as the other party and the age. */
  facts: string[];
  priceCents: number | null;
  standing?: Standing;
  onPress: () => void;
}

/** An offer, a repair or an order in a list. */
export function DealRow(props: Props): ReactNode {
  const { cover, isPublic, title, facts, priceCents, standing, onPress } = props;
  const { euros } = useLocale();
  return (
    <ListRow
      leading={<Thumbnail photo={cover} isPublic={isPublic} />}
      title={title}
      subtitle={facts.join('\u00a0· ')}
      onPress={onPress}
    >
      <Row wrap>
        {priceCents !== null && <AppText bold>{euros(priceCents)}</AppText>}
        {standing && <Badge {...standing} />}
      </Row>
    </ListRow>
  );
}
