import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { layoutStyles } from './layoutStyles';
import { ListCard } from './ListCard';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

const TITLE_WIDTHS = ['62%', '48%', '70%'];

export function ListSkeleton({ rowCount = 4 }) {
  return (
    <ListCard accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Skeleton width={42} height={42} radius={radii.tile} />
          <Stack gap="sm" style={layoutStyles.fill}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={13} />
            <Skeleton width="36%" height={10} />
          </Stack>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
