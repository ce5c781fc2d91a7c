import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/ui';
import { ALERT_KINDS, ALERT_SEVERITY_BADGES } from '../../../utils/labels';

const SCREEN_NAMES_BY_KIND = { defect: 'Inspect', fatigue: 'Diary', licence: 'Profile' };

export function DriverAlerts({ alerts }) {
  const navigation = useNavigation();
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
          onPress={
            SCREEN_NAMES_BY_KIND[kind] && (() => navigation.navigate(SCREEN_NAMES_BY_KIND[kind]))
          }
        />
      ))}
    </ListCard>
  );
}
