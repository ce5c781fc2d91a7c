import { StyleSheet, View } from 'react-native';
import { TIMELINE_LANES } from '../../domain/diaryDay';
import { useDiaryDay } from '../../hooks/useDiaryDay';
import {
  ACTIVITY_LABELS,
  describeClockChange,
  formatDayTotal,
  GAP_EXPLANATIONS,
  GAP_LABELS,
} from '../../utils/diaryLabels';
import { formatMinutes, joinDetails } from '../../utils/format';
import { Card, Divider, Row, Stack, Text, useIsNarrow } from '../ui';
import { DayStepper } from './DayStepper';
import { DiaryTimeline } from './DiaryTimeline';
import { LegendLabel } from './LegendLabel';

function DayTotals({ day }) {
  const isNarrow = useIsNarrow();
  const { totals } = day;
  const gapKinds = Object.keys(GAP_LABELS).filter((kind) => totals[kind] > 0);
  return (
    <>
      <Row gap="xs" wrap>
        {TIMELINE_LANES.map((kind) => (
          <View key={kind} accessible style={styles.total}>
            <LegendLabel kind={kind} label={ACTIVITY_LABELS[kind]} />
            <Text variant={isNarrow ? 'metaStrong' : 'bodyStrong'}>
              {formatDayTotal(day, kind)}
            </Text>
          </View>
        ))}
      </Row>
      {gapKinds.map((kind) => (
        <LegendLabel
          key={kind}
          kind={kind}
          label={joinDetails(
            `${GAP_LABELS[kind]} ${formatMinutes(totals[kind])}`,
            GAP_EXPLANATIONS[kind],
          )}
        />
      ))}
    </>
  );
}

/** Without minDayKey, any past day can be chosen. */
export function DiaryDayCard({ diary, dayKey, onChangeDay, minDayKey, restDueAt }) {
  const day = useDiaryDay(diary, dayKey);
  const clockChange = describeClockChange(day);
  return (
    <Card>
      <Stack gap="sm">
        <DayStepper day={day} minDayKey={minDayKey} onChangeDay={onChangeDay} />
        <DiaryTimeline day={day} restDueAt={restDueAt} />
        <Divider />
        <DayTotals day={day} />
        {clockChange ? (
          <Text variant="metaStrong" color="primary">
            {clockChange}
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
