import { ListCard } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { CopyableValue } from './CopyableValue';

/** What to enter in a system that calls Haulbook. */
export function ConnectionDetails({ kind, apiKey = '<key>' }) {
  const { apiUrl } = useDevice().network;
  const isTraccar = kind === 'traccar';
  return (
    <ListCard>
      {isTraccar ? null : <CopyableValue label="Server address" value={apiUrl} />}
      {isTraccar ? (
        <CopyableValue label="Address for positions" value={`${apiUrl}/v1/traccar/positions`} />
      ) : null}
      {isTraccar ? (
        <CopyableValue label="Address for events" value={`${apiUrl}/v1/traccar/events`} />
      ) : null}
      <CopyableValue label="Header to set" value={`Authorization: Bearer ${apiKey}`} />
    </ListCard>
  );
}
