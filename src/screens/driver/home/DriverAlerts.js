import { ListCard, ListRow } from '../../../components/ui';
import { ALERT_KINDS, ALERT_SEVERITY_BADGES } from '../../../utils/labels';

export function DriverAlerts({ alerts }) {
  if (alerts.length === 0) return null;
  return (
    <ListCard>
      {alerts.map(({ id, kind, message, severity, title }) => (
        <ListRow
          key={id}
          icon={ALERT_KINDS[kind].icon}
          tone={ALERT_SEVERITY_BADGES[severity].tone}
          title={title}
          subtitle={message}
        />
      ))}
    </ListCard>
  );
}
