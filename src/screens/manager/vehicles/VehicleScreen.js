import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  ActionTile,
  Banner,
  Button,
  ChipRow,
  DetailSkeleton,
  EmptyState,
  Header,
  IconButton,
  ListCard,
  ListScreen,
  QueryState,
  Row,
  Screen,
  Section,
  StaleBanner,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { isOutOfService, isPowered } from '../../../domain/vehicle';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { useVehicleOverview, useVehicleTimeline } from '../../../hooks/useVehicles';
import { formatCount } from '../../../utils/format';
import { describeVehicle } from '../../../utils/labels';
import { OdometerSheet } from './OdometerSheet';
import { ServiceRecordSheet } from './ServiceRecordSheet';
import { DefectRow, TIMELINE_FILTER_OPTIONS, TimelineRow } from './TimelineRow';
import { VehicleCard } from './VehicleCard';
import { VehicleFacts } from './VehicleFacts';

function VehicleBanner({ overview: { vehicle, plannedShifts } }) {
  const navigation = useNavigation();
  if (!vehicle.archivedAt && !isOutOfService(vehicle)) return null;
  const state = vehicle.archivedAt
    ? 'Archived. Its records are kept, and drivers cannot choose it.'
    : 'Out of service until every major defect is signed off.';
  const [nextShift] = plannedShifts;
  const openNextShift = () => navigation.push('Shift', { shiftId: nextShift.id });
  const shiftNote = nextShift
    ? ` Find another vehicle for ${formatCount(plannedShifts.length, 'planned shift')}.`
    : '';
  return (
    <Banner
      tone={vehicle.archivedAt ? 'warning' : 'danger'}
      message={state + shiftNote}
      action={nextShift && { label: 'Next shift', onPress: openNextShift }}
    />
  );
}

export function VehicleScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const isAdmin = useUser().role === 'admin';
  const [entryType, setEntryType] = useState();
  const [isOdometerOpen, setIsOdometerOpen] = useState(false);
  const [serviceRecord, setServiceRecord] = useState(null);
  const overviewQuery = useVehicleOverview(vehicleId);
  const timeline = useVehicleTimeline({ vehicleId, type: entryType });
  const refetchQueries = () => Promise.all([overviewQuery.refetch(), timeline.query.refetch()]);
  useRefetchOnReturn(refetchQueries);

  const overview = overviewQuery.data;
  if (!overview) {
    return (
      <Screen header={<Header title="Vehicle" onBack={navigation.goBack} />}>
        <QueryState
          query={{ ...overviewQuery, refetch: refetchQueries }}
          skeleton={<DetailSkeleton />}
        />
      </Screen>
    );
  }

  const { vehicle, openDefects } = overview;
  // The overview's banner at the top already says that the data is old.
  const isStaleShown = overviewQuery.isError && timeline.query.isRefetchError;
  const timelineQuery = {
    ...timeline.query,
    ...(isStaleShown && { error: null }),
    refetch: refetchQueries,
  };
  const createOpenHandler = (routeName) => () => navigation.navigate(routeName, { vehicleId });
  return (
    <ListScreen
      header={
        <Header
          title={vehicle.rego}
          subtitle={describeVehicle(vehicle)}
          onBack={navigation.goBack}
          trailing={
            isAdmin && (
              <IconButton
                icon="pencil-outline"
                label="Edit vehicle"
                onPress={createOpenHandler('VehicleForm')}
              />
            )
          }
        />
      }
      footer={
        vehicle.archivedAt ? null : (
          <Button
            icon="wrench-outline"
            label="Add service record"
            onPress={createOpenHandler('ServiceRecordForm')}
          />
        )
      }
      listHeader={
        <>
          <StaleBanner query={overviewQuery} />
          <VehicleBanner overview={overview} />
          <VehicleCard vehicle={vehicle} />
          {openDefects.length > 0 ? (
            <Section title="Open defects" isCompact>
              <ListCard>
                {openDefects.map((defect) => (
                  <DefectRow key={defect.id} defect={defect} />
                ))}
              </ListCard>
            </Section>
          ) : null}
          {vehicle.archivedAt ? null : (
            <Row gap="sm">
              {isPowered(vehicle) ? (
                <ActionTile
                  icon="counter"
                  label="Update odometer"
                  onPress={() => setIsOdometerOpen(true)}
                />
              ) : null}
              <ActionTile
                icon="car-wrench"
                label="Raise a defect"
                onPress={createOpenHandler('RaiseDefect')}
              />
            </Row>
          )}
          <VehicleFacts overview={overview} />
          <Section title="History">
            <ChipRow options={TIMELINE_FILTER_OPTIONS} value={entryType} onChange={setEntryType} />
          </Section>
        </>
      }
      query={timelineQuery}
      items={timeline.items}
      renderItem={({ item }) => <TimelineRow entry={item} onOpenService={setServiceRecord} />}
      empty={
        entryType ? (
          <EmptyState
            illustration="search"
            title="None of these yet"
            action={{
              label: 'Show all records',
              variant: 'secondary',
              onPress: () => setEntryType(),
            }}
          />
        ) : (
          <EmptyState
            illustration="wrench"
            title="No records yet"
            message="Services, inspections, defects, reports and camera events show here as they happen."
          />
        )
      }
    >
      {isOdometerOpen ? (
        <OdometerSheet vehicle={vehicle} onClose={() => setIsOdometerOpen(false)} />
      ) : null}
      {serviceRecord ? (
        <ServiceRecordSheet
          record={serviceRecord}
          isEditable={!vehicle.archivedAt}
          onClose={() => setServiceRecord(null)}
        />
      ) : null}
    </ListScreen>
  );
}
