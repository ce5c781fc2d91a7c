import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DriverPicker } from '../../../components/pickers/DriverPicker';
import { Avatar, ListCard, ListRow, SegmentedChoice, Stack } from '../../../components/ui';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All drivers' },
  { value: 'one', label: 'One driver' },
];

/** The field's value is the driver, or null for the operator's default rate. */
export function RateDriverField({ control }) {
  const { value: driver, onChange } = useController({ control, name: 'driver' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <Stack gap="sm">
      <SegmentedChoice
        label="Who it pays"
        options={SCOPE_OPTIONS}
        value={driver ? 'one' : 'all'}
        onChange={(scope) => (scope === 'one' ? openPicker() : onChange(null))}
      />
      {driver ? (
        <ListCard>
          <ListRow
            leading={<Avatar name={driver.name} />}
            title={driver.name}
            onPress={openPicker}
          />
        </ListCard>
      ) : null}
      <DriverPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onChange}
      />
    </Stack>
  );
}
