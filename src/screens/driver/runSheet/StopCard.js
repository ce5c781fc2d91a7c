import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Pill, Row, Text, Touchable } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { hasFailure, isDelivered } from '../../../domain/outboxItem';
import { isStopCompleted } from '../../../domain/runSheet';
import { useStopItems } from '../../../hooks/useDriverRunSheets';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/format';
import {
  describeLoad,
  describeStopOutcome,
  formatStopWindow,
  STOP_STATUS_BADGES,
} from '../../../utils/stopLabels';
import { useArrive } from './useArrive';

function describeSyncStatus(items) {
  if (items.some(hasFailure)) return 'not accepted';
  return items.every(isDelivered) ? null : 'not sent yet';
}

function CurrentStopActions({ stop }) {
  const navigation = useNavigation();
  const arrive = useArrive();
  const openScreen = (name) => navigation.navigate(name, { stopId: stop.id });

  async function handleArrive() {
    if (await arrive(stop)) openScreen('Stop');
  }

  return (
    <Row gap="sm" wrap style={styles.actions}>
      <Button
        label="Navigate"
        variant="secondary"
        size="small"
        style={styles.action}
        onPress={() => openScreen('Navigation')}
      />
      {stop.status === 'pending' ? (
        <Button label="Arrived" size="small" style={styles.action} onPress={handleArrive} />
      ) : (
        <Button
          label="Capture POD"
          size="small"
          style={styles.action}
          onPress={() => openScreen('PodForm')}
        />
      )}
    </Row>
  );
}

export function StopCard({ stop, isCurrent }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const items = useStopItems(stop.id);
  const isCompleted = isStopCompleted(stop);
  const plan = joinDetails(formatStopWindow(stop, timeZone), describeLoad(stop.loadSheet ?? stop));
  const outcome = joinDetails(describeStopOutcome(stop, timeZone), describeSyncStatus(items));
  const lines = isCompleted ? [outcome] : [stop.address, plan, outcome];

  return (
    <Card isPadded={false} isHighlighted={isCurrent} style={styles.fill}>
      <Touchable
        onPress={() => navigation.navigate('Stop', { stopId: stop.id })}
        style={styles.summary}
      >
        <View style={styles.labels}>
          <Text variant="bodyStrong">{stop.siteName}</Text>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} variant="meta" color="secondary" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </View>
        {isCompleted ? (
          <Pill {...STOP_STATUS_BADGES[stop.status]} />
        ) : (
          <Icon name="chevron-right" color="secondary" />
        )}
      </Touchable>
      {isCurrent ? <CurrentStopActions stop={stop} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  // On a narrow phone the pill wraps below the labels instead of squeezing them.
  labels: { flexGrow: 1, flexBasis: 140, gap: 1 },
  actions: { paddingHorizontal: 14, paddingBottom: spacing.md },
  action: { flexGrow: 1 },
});
