import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CombinationPlates } from '../../../components/CombinationPlates';
import {
  Button,
  EmptyState,
  Header,
  Icon,
  ListRow,
  ListScreen,
  Pill,
  Plate,
  SearchField,
  SegmentedChoice,
  Text,
} from '../../../components/ui';
import {
  isOutOfService,
  isPowered,
  MAX_TRAILER_COUNT,
  searchVehicles,
  toggleVehicle,
} from '../../../domain/vehicle';
import { useAssignment, useDriverOverview } from '../../../hooks/useDriverOverview';
import { useShiftActions } from '../../../hooks/useShiftActions';
import { describeVehicle, VEHICLE_STATUS_BADGES, VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { OverviewLoader } from '../OverviewLoader';
import { EndOdometerSheet } from './EndOdometerSheet';
import { usePassGate } from './usePassGate';

const GROUP_OPTIONS = [
  { value: 'trucks', label: 'Trucks' },
  { value: 'trailers', label: 'Trailers' },
];

function VehicleOption({ vehicle, isSelected, isMine, onPress }) {
  const { status } = vehicle;
  const isBlocked = isOutOfService(vehicle);
  // Offline, "in use" can be out of date, so it informs the choice and does not prevent it.
  const note =
    status === 'in_use' && !isMine ? 'In use by another driver' : VEHICLE_TYPE_LABELS[vehicle.type];
  const check = (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={26}
      color={isSelected ? 'primary' : 'secondary'}
    />
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      aria-disabled={isBlocked}
      leading={<Plate rego={vehicle.rego} />}
      title={describeVehicle(vehicle)}
      subtitle={note}
      trailing={isBlocked ? <Pill {...VEHICLE_STATUS_BADGES[status]} /> : null}
      accessory={isBlocked ? null : check}
      onPress={isBlocked ? undefined : onPress}
    />
  );
}

function ChooseVehicles({ overview, kind }) {
  const navigation = useNavigation();
  const query = useDriverOverview();
  const { assignment } = useAssignment(overview);
  const { selectVehicles } = useShiftActions();
  const passGate = usePassGate({ overview, assignment });
  const { isActive, vehicles: currentVehicles } = assignment;
  const [selected, setSelected] = useState(() =>
    currentVehicles.filter((vehicle) => !isOutOfService(vehicle)),
  );
  const [group, setGroup] = useState('trucks');
  const [search, setSearch] = useState('');
  const [isAskingOdometer, setIsAskingOdometer] = useState(false);

  const isCurrent = (vehicle) => currentVehicles.some(({ id }) => id === vehicle.id);
  const truck = selected.find(isPowered);
  const hasJoiningVehicle = !selected.every(isCurrent);
  const isUnchanged = !hasJoiningVehicle && selected.length === currentVehicles.length;
  const canContinue = Boolean(truck) && !(isActive && isUnchanged);
  const matches = searchVehicles(overview.vehicles, search).filter(
    (vehicle) => isPowered(vehicle) === (group === 'trucks'),
  );
  const options = [...matches.filter(isCurrent), ...matches.filter((each) => !isCurrent(each))];

  function handleToggle(vehicle) {
    setSelected(toggleVehicle(selected, vehicle));
    if (vehicle.type === 'prime_mover' && vehicle.id !== truck?.id) {
      setGroup('trailers');
      setSearch('');
    }
  }

  async function saveSelection(endOdometerKm) {
    await selectVehicles({ vehicleIds: selected.map(({ id }) => id), endOdometerKm });
    if (isActive && !hasJoiningVehicle) await passGate();
    else navigation.replace('InspectionSetup', { kind });
  }

  function handleContinue() {
    const isLeavingTruck = isActive && !isCurrent(truck);
    return isLeavingTruck ? setIsAskingOdometer(true) : saveSelection(null);
  }

  return (
    <ListScreen
      header={
        <Header
          title={isActive ? 'Swap vehicles' : 'Choose a vehicle'}
          subtitle={`One truck and up to ${MAX_TRAILER_COUNT} trailers`}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {canContinue ? (
            <CombinationPlates vehicles={selected} />
          ) : (
            <Text color="secondary" align="center">
              {truck ? 'Change the truck or a trailer.' : 'Choose a truck to continue.'}
            </Text>
          )}
          <Button label="Continue" isDisabled={!canContinue} onPress={handleContinue} />
        </>
      }
      query={query}
      items={options}
      listHeader={
        <>
          <SegmentedChoice
            label="Vehicle group"
            options={GROUP_OPTIONS}
            value={group}
            onChange={setGroup}
          />
          <SearchField value={search} onChangeText={setSearch} placeholder="Search rego or make" />
        </>
      }
      renderItem={({ item }) => (
        <VehicleOption
          vehicle={item}
          isSelected={selected.some(({ id }) => id === item.id)}
          isMine={isCurrent(item)}
          onPress={() => handleToggle(item)}
        />
      )}
      empty={
        <EmptyState
          illustration={search ? 'search' : 'truck'}
          title={search ? 'Nothing matches' : `No ${group} yet`}
          message={search ? 'Check the rego and try again.' : 'Ask your office to register one.'}
        />
      }
    >
      {isAskingOdometer ? (
        <EndOdometerSheet
          vehicle={currentVehicles[0]}
          onSave={saveSelection}
          onClose={() => setIsAskingOdometer(false)}
        />
      ) : null}
    </ListScreen>
  );
}

export function ChooseVehiclesScreen({ route }) {
  return (
    <OverviewLoader title="Choose a vehicle">
      {(overview) => <ChooseVehicles overview={overview} kind={route.params.kind} />}
    </OverviewLoader>
  );
}
