import { useState } from 'react';
import {
  Button,
  ChipRow,
  EmptyState,
  Header,
  ListScreen,
  SearchField,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useSearch } from '../../../hooks/useSearch';
import { useVehicleList } from '../../../hooks/useVehicles';
import { VEHICLE_STATUS_BADGES, VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { VehicleRow } from './VehicleRow';

const ARCHIVED_OPTION = { value: 'archived', label: 'Archived' };
const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  ...Object.entries(VEHICLE_STATUS_BADGES).map(([value, { label }]) => ({ value, label })),
];
const TYPE_OPTIONS = [
  { value: undefined, label: 'Any type' },
  ...Object.entries(VEHICLE_TYPE_LABELS).map(([value, label]) => ({ value, label })),
];

export function VehiclesScreen({ navigation }) {
  const isAdmin = useUser().role === 'admin';
  const { search, searchFieldProps } = useSearch();
  const [status, setStatus] = useState();
  const [type, setType] = useState();
  const statusFilter = status === ARCHIVED_OPTION.value ? { isArchived: true } : { status };
  const { query, items } = useVehicleList({ search, type, ...statusFilter });
  const openForm = () => navigation.navigate('VehicleForm');

  function clearFilters() {
    searchFieldProps.onChangeText('');
    setStatus(undefined);
    setType(undefined);
  }

  return (
    <ListScreen
      header={
        <Header
          title="Vehicles"
          onBack={navigation.goBack}
          trailing={isAdmin && <Button size="small" icon="plus" label="Add" onPress={openForm} />}
        />
      }
      listHeader={
        <>
          <SearchField placeholder="Search rego, make or model" {...searchFieldProps} />
          <ChipRow
            options={isAdmin ? [...STATUS_OPTIONS, ARCHIVED_OPTION] : STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
          <ChipRow options={TYPE_OPTIONS} value={type} onChange={setType} />
        </>
      }
      query={query}
      items={items}
      renderItem={({ item }) => <VehicleRow vehicle={item} />}
      empty={
        search || status || type ? (
          <EmptyState
            illustration="search"
            title="No vehicles match"
            action={{ label: 'Clear filters', variant: 'secondary', onPress: clearFilters }}
          />
        ) : (
          <EmptyState
            illustration="truck"
            title="No vehicles yet – add one in Admin"
            message={isAdmin ? 'Drivers can inspect it straight away.' : 'Your admin can do this.'}
            action={isAdmin && { label: 'Add a vehicle', icon: 'plus', onPress: openForm }}
          />
        )
      }
    />
  );
}
