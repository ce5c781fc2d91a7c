import { StyleSheet } from 'react-native';
import { Button, Card, Divider, Pill, Row, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import { formatMoney, formatWeekday, joinDetails } from '../../../utils/format';
import { formatRate } from '../../../utils/payRateLabels';
import { PayComparison } from './PayComparison';
import {
  BLOCKER_LABELS,
  formatDistance,
  formatEarnings,
  formatHours,
  PAY_STATUS_BADGES,
} from './payLabels';

function getDayBadge({ figures, isApproved, revised }) {
  if (revised) return { label: 'Changed', tone: 'danger' };
  if (isApproved) return PAY_STATUS_BADGES.approved;
  const [blocker] = figures.blockers;
  if (blocker) return { label: BLOCKER_LABELS[blocker], tone: 'warning' };
  return figures.hasHoursVariance || figures.hasKmVariance ? PAY_STATUS_BADGES.flagged : null;
}

function WorkingRow({ label, amount }) {
  if (Number(amount) === 0) return null;
  return (
    <Row justify="space-between" align="flex-start">
      <Text variant="meta" color="secondary" style={styles.fill}>
        {label}
      </Text>
      <Text variant="metaStrong">{formatMoney(amount)}</Text>
    </Row>
  );
}

function Working({ figures: { earnings, rate, actualKm } }) {
  const hourly = formatRate(rate.hourly);
  const multiplier = Number(rate.overtimeMultiplier);
  return (
    <>
      <WorkingRow
        label={`Ordinary ${formatHours(earnings.ordinaryHours)} × ${hourly}`}
        amount={earnings.ordinaryAmount}
      />
      <WorkingRow
        label={`Overtime ${formatHours(earnings.overtimeHours)} × ${hourly} × ${multiplier}`}
        amount={earnings.overtimeAmount}
      />
      <WorkingRow
        label={`Distance ${formatDistance(actualKm)} × ${formatRate(rate.perKm)}`}
        amount={earnings.distanceAmount}
      />
    </>
  );
}

export function PayDayCard({ day, onOpenDiary, onEnterDistance }) {
  const figures = day.revised ?? day.figures;
  const badge = getDayBadge(day);
  const date = formatWeekday(figures.date);
  const isDistanceNeeded = figures.blockers.includes('pay_distance_unknown');
  const notes = joinDetails(
    figures.breakHours > 0 && `${formatHours(figures.breakHours)} of rest, not paid`,
    figures.isKmEntered && 'Distance entered by the office',
  );

  return (
    <Card>
      <Stack gap="sm">
        <Row justify="space-between" gap="sm">
          <Row gap="sm" wrap style={styles.fill}>
            <Text variant="heading">{date}</Text>
            {badge ? <Pill {...badge} /> : null}
          </Row>
          <Text variant="heading">{formatEarnings(figures.earnings)}</Text>
        </Row>
        {day.revised ? (
          <Text variant="metaStrong" color="danger">
            {joinDetails(
              `Approved as ${formatEarnings(day.figures.earnings)}`,
              formatHours(day.figures.diaryHours),
              formatDistance(day.figures.actualKm),
            )}
          </Text>
        ) : null}
        <PayComparison figures={figures} />
        <Divider />
        {figures.earnings && figures.rate ? <Working figures={figures} /> : null}
        {notes ? (
          <Text variant="meta" color="secondary">
            {notes}
          </Text>
        ) : null}
        <Row gap="sm" wrap style={styles.actions}>
          <Button
            label="Open diary"
            aria-label={`Open diary for ${date}`}
            variant="secondary"
            size="small"
            style={styles.action}
            onPress={onOpenDiary}
          />
          <Button
            label={isDistanceNeeded ? 'Enter distance' : 'Edit distance'}
            aria-label={`${isDistanceNeeded ? 'Enter' : 'Edit'} distance for ${date}`}
            variant={isDistanceNeeded ? 'primary' : 'secondary'}
            style={styles.action}
            size="small"
            onPress={onEnterDistance}
          />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
