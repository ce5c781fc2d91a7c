import { useDriverList } from '../../hooks/useDrivers';
import { useSearch } from '../../hooks/useSearch';
import { Avatar, ListRow, SearchField, Sheet } from '../ui';
import { PICKER_PAGE_SIZE, PickerResults } from './PickerResults';

function DriverOptions({ onSelect }) {
  const { search, searchFieldProps } = useSearch();
  const list = useDriverList({ search, limit: PICKER_PAGE_SIZE });
  return (
    <>
      <SearchField placeholder="Search name or licence" {...searchFieldProps} />
      <PickerResults
        {...list}
        emptyMessage={search ? 'No driver matches that search.' : 'No drivers to choose from.'}
        renderRow={(driver) => (
          <ListRow
            key={driver.id}
            leading={<Avatar name={driver.name} />}
            title={driver.name}
            subtitle={driver.isOnShift ? 'On shift' : 'Off shift'}
            onPress={() => onSelect(driver)}
          />
        )}
      />
    </>
  );
}

/** A choice calls onSelect(driver), then onClose. */
export function DriverPicker({ isOpen, onClose, onSelect, title = 'Choose a driver' }) {
  function selectDriver(driver) {
    onSelect(driver);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DriverOptions onSelect={selectDriver} />
    </Sheet>
  );
}
