import { useSearch } from '../../hooks/useSearch';
import { useVehicleList } from '../../hooks/useVehicles';
import { describeVehicle, VEHICLE_STATUS_BADGES, VEHICLE_TYPE_LABELS } from '../../utils/labels';
import { ListRow, Pill, Plate, SearchField, Sheet } from '../ui';
import { PICKER_PAGE_SIZE, PickerResults } from './PickerResults';

function VehicleOptions({ types, onSelect }) {
  const { search, searchFieldProps } = useSearch();
  const list = useVehicleList({ search, type: types, limit: PICKER_PAGE_SIZE });
  return (
    <>
      <SearchField placeholder="Search rego, make or model" {...searchFieldProps} />
      <PickerResults
        {...list}
        emptyMessage={search ? 'No vehicle matches that search.' : 'No vehicles to choose from.'}
        renderRow={(vehicle) => (
          <ListRow
            key={vehicle.id}
            leading={<Plate rego={vehicle.rego} />}
            title={describeVehicle(vehicle)}
            subtitle={VEHICLE_TYPE_LABELS[vehicle.type]}
            trailing={<Pill {...VEHICLE_STATUS_BADGES[vehicle.status]} />}
            onPress={() => onSelect(vehicle)}
          />
        )}
      />
    </>
  );
}

/** A choice calls onSelect(vehicle), then onClose. types limits the list to those vehicle types. */
export function VehiclePicker({ isOpen, onClose, onSelect, types, title = 'Choose a vehicle' }) {
  function selectVehicle(vehicle) {
    onSelect(vehicle);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <VehicleOptions types={types} onSelect={selectVehicle} />
    </Sheet>
  );
}
