import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Avatar,
  Button,
  ChipRow,
  EmptyState,
  Header,
  ListRow,
  ListScreen,
  Pill,
  SearchField,
  Text,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { useDriverList } from '../../../hooks/useDrivers';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { useSearch } from '../../../hooks/useSearch';
import { describeLastSync } from '../fatigue/describeDriverFatigue';
import { getLicenceStatus, getShiftBadge } from './driverLabels';

const SHIFT_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: true, label: 'On shift' },
  { value: false, label: 'Off shift' },
];

function DriverRow({ driver }) {
  const navigation = useNavigation();
  const now = useNow();
  const { label, tone, needsAction } = getLicenceStatus(driver, now);
  return (
    <ListRow
      leading={<Avatar name={driver.name} />}
      title={driver.name}
      subtitle={
        <>
          <Text
            variant={needsAction ? 'metaStrong' : 'meta'}
            color={needsAction ? tone : 'secondary'}
          >
            Licence: {label.toLowerCase()}
          </Text>
          {`\n${describeLastSync(driver, now)}`}
        </>
      }
      trailing={<Pill {...getShiftBadge(driver.isOnShift)} />}
      onPress={() => navigation.navigate('Driver', { driverId: driver.id })}
    />
  );
}

export function DriversScreen({ navigation }) {
  const isAdmin = useUser().role === 'admin';
  const { search, searchFieldProps } = useSearch();
  const [isOnShift, setIsOnShift] = useState();
  const { query, items } = useDriverList({ search, isOnShift });
  useRefetchOnReturn(query.refetch);
  const openForm = () => navigation.navigate('UserForm', { role: 'driver' });

  function clearFilters() {
    searchFieldProps.onChangeText('');
    setIsOnShift(undefined);
  }

  return (
    <ListScreen
      header={
        <Header
          title="Drivers"
          onBack={navigation.goBack}
          trailing={isAdmin && <Button size="small" icon="plus" label="Add" onPress={openForm} />}
        />
      }
      listHeader={
        <>
          <SearchField placeholder="Search name or licence" {...searchFieldProps} />
          <ChipRow options={SHIFT_OPTIONS} value={isOnShift} onChange={setIsOnShift} />
        </>
      }
      query={query}
      items={items}
      renderItem={({ item }) => <DriverRow driver={item} />}
      empty={
        search || isOnShift !== undefined ? (
          <EmptyState
            illustration="search"
            title="No drivers match"
            action={{ label: 'Clear filters', variant: 'secondary', onPress: clearFilters }}
          />
        ) : (
          <EmptyState
            illustration="people"
            title="No drivers yet"
            message={isAdmin ? 'Haulbook e-mails each one a password.' : 'Your admin can add them.'}
            action={isAdmin && { label: 'Add a driver', icon: 'plus', onPress: openForm }}
          />
        )
      }
    />
  );
}
