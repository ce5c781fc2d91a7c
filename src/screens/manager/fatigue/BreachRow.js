import { ListRow, Pill } from '../../../components/ui';
import { describeBreach, RISK_CATEGORY_BADGES } from '../../../utils/fatigueLabels';
import { formatTime, formatWeekday } from '../../../utils/format';

const REMOVED_BADGE = { label: 'Removed', tone: 'neutral' };

export function BreachRow({ breach, showsDriver = false, onPress }) {
  const { day, driver, kind, occurredAt, removedAt, riskCategory, timeZone } = breach;
  const badge = removedAt ? REMOVED_BADGE : RISK_CATEGORY_BADGES[riskCategory];
  return (
    <ListRow
      icon={kind === 'max_work' ? 'timer-alert-outline' : 'sleep-off'}
      tone={badge?.tone ?? 'warning'}
      title={describeBreach(breach)}
      subtitle={[
        showsDriver && driver.name,
        `${formatWeekday(day)}, ${formatTime(occurredAt, timeZone)}`,
        removedAt && 'No longer in the diary',
      ]
        .filter(Boolean)
        .join('\n')}
      trailing={badge ? <Pill {...badge} /> : null}
      onPress={onPress}
    />
  );
}
