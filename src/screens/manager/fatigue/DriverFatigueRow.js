import { StyleSheet } from 'react-native';
import { Avatar, Pill, Row, Stack, Text, Touchable } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import { UNCHANGED_DIARY_TITLE } from '../../../utils/fatigueAlerts';
import { getDutyStatusBadge } from '../../../utils/fatigueLabels';
import { joinDetails } from '../../../utils/format';
import { describeDriverFatigue, describeLastSync } from './describeDriverFatigue';

export function DriverFatigueRow({ summary, now, onPress }) {
  const { driver, isOnShift, state } = summary;
  const { headline, rule, tone } = describeDriverFatigue(summary, now);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar name={driver.name} />
      <Stack gap="xs" style={styles.labels}>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="bodyStrong">{driver.name}</Text>
          <Pill {...getDutyStatusBadge({ activity: state?.activity, isOnShift })} />
        </Row>
        <Text variant="label" color={tone}>
          {headline}
        </Text>
        <Text variant="meta" color="secondary">
          {joinDetails(
            rule,
            state?.isDiaryUnchanged && UNCHANGED_DIARY_TITLE,
            describeLastSync(summary, now),
          )}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: 0 },
});
