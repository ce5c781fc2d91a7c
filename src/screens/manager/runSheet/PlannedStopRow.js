import { StyleSheet } from 'react-native';
import { StopTimelineRow } from '../../../components/StopTimelineRow';
import { Card, Icon, Pill, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/format';
import { describeLoad, describeStopOutcome, STOP_STATUS_BADGES } from '../../../utils/stopLabels';
import { describeWindow, listStopBadges } from './dispatchLabels';

function StopLabels({ stop, runSheet }) {
  const { timeZone } = useUser();
  const badges = listStopBadges(stop, runSheet, useNow());
  const plan = joinDetails(describeWindow(stop, runSheet, timeZone), describeLoad(stop));
  const outcome = describeStopOutcome(stop, timeZone);
  const statusBadge = STOP_STATUS_BADGES[stop.status];

  return (
    <Stack gap="xs" style={styles.fill}>
      <Text variant="bodyStrong">{stop.siteName}</Text>
      <Text variant="meta" color="secondary" numberOfLines={4}>
        {[stop.address, plan].filter(Boolean).join('\n')}
      </Text>
      {outcome ? (
        <Row gap="sm" wrap style={styles.pills}>
          <Pill {...statusBadge} />
          <Text variant="metaStrong" color={statusBadge.tone} numberOfLines={3}>
            {outcome}
          </Text>
        </Row>
      ) : null}
      {badges.length > 0 ? (
        <Row gap="xs" wrap style={styles.pills}>
          {badges.map((badge) => (
            <Pill key={badge.label} {...badge} />
          ))}
        </Row>
      ) : null}
    </Stack>
  );
}

export function PlannedStopRow({ stop, runSheet, onPress }) {
  const { progress, shiftStatus, stops } = runSheet;
  const isCurrent = shiftStatus === 'active' && stop.id === progress.currentStop?.id;
  return (
    <StopTimelineRow
      stop={stop}
      number={stop.seq}
      isCurrent={isCurrent}
      isLast={stop === stops.at(-1)}
    >
      <Card isHighlighted={isCurrent} onPress={onPress} style={styles.fill}>
        <Row gap="xs">
          <StopLabels stop={stop} runSheet={runSheet} />
          <Icon name="chevron-right" color="secondary" />
        </Row>
      </Card>
    </StopTimelineRow>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, pills: { marginTop: spacing.xs } });
