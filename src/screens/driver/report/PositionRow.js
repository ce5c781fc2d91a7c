import { useState } from 'react';
import { Button, FieldError, IconButton, ListCard, ListRow } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useRequestPermission } from '../../../hooks/usePermissions';
import { formatCoordinates } from '../../../utils/format';

/** Shows the draft's GPS position, or a button that adds the phone's present one. */
export function PositionRow({ position, onChange }) {
  const { location } = useDevice();
  const requestPermission = useRequestPermission();
  const [error, setError] = useState(null);

  async function addPosition() {
    if (!(await requestPermission('location'))) return;
    const currentPosition = await location.getCurrentPosition();
    setError(currentPosition ? null : 'No GPS position. Type where it happened instead.');
    onChange(currentPosition);
  }

  if (!position) {
    return (
      <>
        <Button
          label="Add my GPS position"
          icon="crosshairs-gps"
          variant="secondary"
          size="small"
          onPress={addPosition}
        />
        <FieldError message={error} />
      </>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="crosshairs-gps"
        title={formatCoordinates(position)}
        subtitle="Remove this GPS position if it happened somewhere else"
        trailing={
          <IconButton icon="close" label="Remove GPS position" onPress={() => onChange(null)} />
        }
      />
    </ListCard>
  );
}
