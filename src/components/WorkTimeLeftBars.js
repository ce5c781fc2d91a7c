import { ROLLING_LIMIT, WARNING_MINUTES } from '../domain/fatigue/rules';
import { RULE_PERIOD_NAMES } from '../utils/fatigueLabels';
import { formatMinutes } from '../utils/format';
import { ProgressBar, Row, Stack, Text } from './ui';

function getLimitTone(minutesRemaining) {
  if (minutesRemaining === 0) return 'danger';
  return minutesRemaining <= WARNING_MINUTES ? 'warning' : 'primary';
}

/** Puts the rolling limit after the law's 24 hours, and only when it is the stricter of the two. */
function listShownLimits(limits) {
  const rolling = limits.find((limit) => limit.rule === ROLLING_LIMIT.id);
  return limits
    .filter((limit) => limit !== rolling)
    .flatMap((limit) =>
      limit.rule === '24h' && rolling?.minutesRemaining < limit.minutesRemaining
        ? [limit, rolling]
        : [limit],
    );
}

function LimitBar({ limit: { rule, minutesRemaining, maxWorkMinutes, isHistoryUnknown } }) {
  const label = `In ${RULE_PERIOD_NAMES[rule]}`;
  const tone = getLimitTone(minutesRemaining);
  const prefix = isHistoryUnknown && minutesRemaining > 0 ? 'Up to ' : '';
  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text variant="meta" color="secondary">
          {label}
        </Text>
        <Text variant="bodyStrong" color={tone === 'primary' ? 'text' : tone}>
          {prefix + formatMinutes(minutesRemaining)}
        </Text>
      </Row>
      <ProgressBar aria-label={label} value={minutesRemaining / maxWorkMinutes} tone={tone} />
    </Stack>
  );
}

export function WorkTimeLeftBars({ limits }) {
  return (
    <Stack>
      {listShownLimits(limits).map((limit) => (
        <LimitBar key={limit.rule} limit={limit} />
      ))}
      {limits.some((limit) => limit.isHistoryUnknown) ? (
        <Text variant="meta" color="secondary">
          “Up to” leaves out any work done before this diary began.
        </Text>
      ) : null}
    </Stack>
  );
}
