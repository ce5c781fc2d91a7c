import { StyleSheet } from 'react-native';
import { ListCard, Row, Skeleton, Stack } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import { TRACK_HEIGHT, TRACK_RADIUS } from './DayTrack';

const NAME_WIDTHS = ['36%', '28%', '42%', '32%', '38%'];

export function ScheduleSkeleton() {
  return (
    <ListCard accessible role="progressbar" aria-label="Loading">
      {NAME_WIDTHS.map((width) => (
        <Stack key={width} style={styles.lane}>
          <Row justify="space-between">
            <Skeleton width={width} height={13} />
            <Skeleton width="30%" height={10} />
          </Row>
          <Skeleton height={TRACK_HEIGHT} radius={TRACK_RADIUS} />
        </Stack>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  lane: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
