import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Card, ListCard, ListRow, Pill, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useCurrentRunSheet } from '../../../hooks/useDriverRunSheets';
import { formatCount } from '../../../utils/format';
import {
  describeLoad,
  describeProgress,
  formatStopWindow,
  STOP_STATUS_BADGES,
} from '../../../utils/stopLabels';

function RunSheetRow(rowProps) {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow {...rowProps} onPress={() => navigation.navigate('RunSheet')} />
    </ListCard>
  );
}

function StopSummary({ stop, stops }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const isArrived = stop.status === 'arrived';
  const badgeLabel = isArrived
    ? STOP_STATUS_BADGES.arrived.label
    : formatStopWindow(stop, timeZone);

  return (
    <Card>
      <Stack gap="sm">
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="overline" color="secondary">
            {`Stop ${stops.indexOf(stop) + 1} of ${stops.length}`}
          </Text>
          {badgeLabel ? <Pill label={badgeLabel} tone="primary" /> : null}
        </Row>
        <Stack gap="xs">
          <Text variant="heading">{stop.siteName}</Text>
          <Text variant="meta" color="secondary" numberOfLines={3}>
            {[stop.address, describeLoad(stop.loadSheet ?? stop)].filter(Boolean).join('\n')}
          </Text>
        </Stack>
        <Row gap="sm" wrap>
          <Button
            label="Navigate"
            icon="navigation-variant-outline"
            variant={isArrived ? 'secondary' : 'primary'}
            size="small"
            style={styles.action}
            onPress={() => navigation.navigate('Navigation', { stopId: stop.id })}
          />
          <Button
            label="Open stop"
            variant={isArrived ? 'primary' : 'secondary'}
            size="small"
            style={styles.action}
            onPress={() => navigation.navigate('Stop', { stopId: stop.id })}
          />
        </Row>
      </Stack>
    </Card>
  );
}

/** The stop to drive to, or one row for a run-sheet that has not begun or is finished. */
export function CurrentStopCard() {
  const { shift, runSheet } = useCurrentRunSheet();
  if (!runSheet || runSheet.id !== shift?.id) return null;
  const { progress, stops } = runSheet;
  const stop = stops.find(({ id }) => id === progress.currentStop?.id);

  if (!stop) {
    return (
      <RunSheetRow
        icon="flag-checkered"
        tone="success"
        title="All stops finished"
        subtitle={describeProgress(progress)}
      />
    );
  }
  if (shift.status === 'active') return <StopSummary stop={stop} stops={stops} />;
  return (
    <RunSheetRow
      icon="map-marker-path"
      title={`${formatCount(stops.length, 'stop')} on this shift`}
      subtitle={`First: ${stop.siteName}`}
    />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 120 } });
