import { useNavigation } from '@react-navigation/native';
import { ListRow, Pill, useIsNarrow } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { formatRelativeTime } from '../../../utils/format';
import { ALERT_KINDS, ALERT_SEVERITY_BADGES } from '../../../utils/labels';

export const NO_DRIVER_LABEL = 'No driver on shift';

export function CameraEventRow({ event }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const time = formatRelativeTime(event.occurredAt, useNow(), useUser().timeZone);
  const badge = ALERT_SEVERITY_BADGES[event.severity];
  return (
    <ListRow
      icon={isNarrow ? undefined : ALERT_KINDS.camera.icon}
      tone={badge.tone}
      title={event.title}
      subtitle={`${event.driver?.name ?? NO_DRIVER_LABEL}\n${time}`}
      trailing={<Pill {...badge} />}
      onPress={() => navigation.push('CameraEvent', { cameraEventId: event.id })}
    />
  );
}
