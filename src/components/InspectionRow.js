import { useNavigation } from '@react-navigation/native';
import { useUser } from '../context/AccountContext';
import { useNow } from '../hooks/useClock';
import { formatRecentTime, formatRelativeTime, joinDetails } from '../utils/format';
import {
  INSPECTION_FLAG_LABELS,
  INSPECTION_KIND_LABELS,
  INSPECTION_RESULT_BADGES,
} from '../utils/labels';
import { ListRow, Pill, Plate } from './ui';

const DELIVERY_NOTES = { queued: 'not sent yet', failed: 'not accepted' };

function getBadge({ result, flags }, isDriver) {
  const isFlagShown = !isDriver && result === 'clear' && flags.length > 0;
  return isFlagShown
    ? { label: INSPECTION_FLAG_LABELS[flags[0]], tone: 'warning' }
    : INSPECTION_RESULT_BADGES[result];
}

/** A row that opens an inspection. Managers see who signed it; drivers see only their own. */
export function InspectionRow({ inspection }) {
  const navigation = useNavigation();
  const { role, timeZone } = useUser();
  const now = useNow();
  const isDriver = role === 'driver';
  const kindLabel = INSPECTION_KIND_LABELS[inspection.kind];
  // A manager's subtitle also holds the kind, which leaves no room for "Today".
  const formatSignedAt = isDriver ? formatRelativeTime : formatRecentTime;

  return (
    <ListRow
      leading={<Plate rego={inspection.vehicle.rego} />}
      title={isDriver ? kindLabel : inspection.driver.name}
      subtitle={joinDetails(
        !isDriver && kindLabel,
        formatSignedAt(inspection.signedAt, now, timeZone),
        DELIVERY_NOTES[inspection.deliveryStatus],
      )}
      trailing={<Pill {...getBadge(inspection, isDriver)} />}
      onPress={() => navigation.push('Inspection', { inspectionId: inspection.id })}
    />
  );
}
