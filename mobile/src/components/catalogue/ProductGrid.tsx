import type { ProductSummary } from '@marketplace/contract/products';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Paged } from '../../api/hooks';
import { useTextScale } from '../../lib/textScale';
import { useLargeText } from '../ui/largeText';
import { PagedList } from '../ui/PagedList';
import { Bone, Skeleton } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import type { EmptyStateProps } from '../ui/States';
import { ProductTile } from './ProductTile';

const narrowestTile = 190;
const mostColumns = 5;

const renderTile = ({ item }: { item: ProductSummary }): ReactElement => (
  <ProductTile product={item} />
);

function TilesSkeleton({ columns }: { columns: number }): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((row) => (
        <Row key={row} style={styles.inset}>
          {Array.from({ length: columns }, (_, column) => (
            <Stack key={column} fill gap="sm">
              <Bone height="square" />
              <Bone width="80%" />
              <Bone width="40%" />
              <Bone height={44} />
            </Stack>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

interface Props {
  query: Paged<ProductSummary>;
  header: ReactElement;
  empty: EmptyStateProps;
}

export function ProductGrid({ query, header, empty }: Props): ReactNode {
  const fitting = Math.floor(useWindowDimensions().width / (narrowestTile * useTextScale()));
  const fewestColumns = useLargeText() ? 1 : 2;
  const columns = Math.min(mostColumns, Math.max(fewestColumns, fitting));
  return (
    <View style={styles.outset}>
      <PagedList
        query={query}
        renderItem={renderTile}
        columns={columns}
        width="grid"
        header={<View style={[styles.inset, styles.header]}>{header}</View>}
        skeleton={<TilesSkeleton columns={columns} />}
        empty={empty}
      />
    </View>
  );
}

// Each tile has half a gap on either side, which would push the grid in from the screen's margins.
const styles = StyleSheet.create((theme) => ({
  outset: { flex: 1, marginHorizontal: -theme.space.xs },
  inset: { paddingHorizontal: theme.space.xs },
  header: { paddingBottom: theme.space.sm },
}));
