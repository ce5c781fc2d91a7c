import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DriverContactCard } from '../../../components/DriverContactCard';
import { InspectionRow } from '../../../components/InspectionRow';
import {
  Banner,
  Button,
  DetailSkeleton,
  Header,
  ListCard,
  ListRow,
  Pill,
  QueryState,
  Row,
  Screen,
  Section,
} from '../../../components/ui';
import { VehicleLinkRow } from '../../../components/VehicleLinkRow';
import { useUser } from '../../../context/AccountContext';
import { isOutOfService } from '../../../domain/vehicle';
import { useShift } from '../../../hooks/useShifts';
import { spacing } from '../../../theme/tokens';
import {
  formatKm,
  formatTime,
  formatTimeRange,
  formatWeekday,
  joinDetails,
} from '../../../utils/format';
import { getDayKey } from '../../../utils/time';
import { RunSheetSummary } from '../runSheet/RunSheetSummary';
import { CancelShiftCard } from './CancelShiftCard';
import { CloseShiftSheet } from './CloseShiftSheet';
import { PlanComparison } from './PlanComparison';
import { PlanProblems } from './PlanProblems';

const SHIFT_STATUS_BADGES = {
  planned: { label: 'Planned', tone: 'neutral' },
  active: { label: 'On shift', tone: 'primary' },
  closed: { label: 'Closed', tone: 'success', icon: 'check' },
  cancelled: { label: 'Cancelled', tone: 'warning' },
};

function describeUse({ endedAt, endOdometerKm, startedAt, startOdometerKm }, timeZone) {
  const hasDistance =
    startOdometerKm !== null && endOdometerKm !== null && endOdometerKm >= startOdometerKm;
  return joinDetails(
    endedAt
      ? formatTimeRange(startedAt, endedAt, timeZone)
      : `Since ${formatTime(startedAt, timeZone)}`,
    hasDistance && formatKm(endOdometerKm - startOdometerKm),
  );
}

function listOutOfServiceVehicles({ uses }) {
  return uses
    .filter(({ endedAt, vehicle }) => !endedAt && isOutOfService(vehicle))
    .map(({ vehicle }) => vehicle);
}

function ShiftBanners({ shift }) {
  const navigation = useNavigation();
  return (
    <>
      {shift.status === 'planned' ? <PlanProblems shift={shift} /> : null}
      {listOutOfServiceVehicles(shift).map(({ id, rego }) => (
        <Banner
          key={id}
          tone="danger"
          icon="alert-octagon-outline"
          message={`${rego} is out of service.`}
          action={{
            label: 'Defects',
            onPress: () => navigation.navigate('Defects', { vehicleId: id }),
          }}
        />
      ))}
      {shift.managerCloseReason ? (
        <Banner tone="primary" message={`Closed by the office: ${shift.managerCloseReason}`} />
      ) : null}
      {shift.isPostTripSkipped ? (
        <Banner
          tone="warning"
          message={`Post-trip skipped: ${shift.postTripSkipReason ?? 'no reason given.'}`}
        />
      ) : null}
    </>
  );
}

function InspectionsSection({ inspections }) {
  return (
    <Section title="Inspections" isCompact>
      <ListCard>
        {inspections.map((inspection) => (
          <InspectionRow key={inspection.id} inspection={inspection} />
        ))}
        {inspections.length === 0 ? (
          <ListRow
            icon="clipboard-outline"
            tone="neutral"
            title="No pre-trip yet"
            subtitle="The shift cannot start until the driver signs one."
          />
        ) : null}
      </ListCard>
    </Section>
  );
}

function ShiftDetails({ shift }) {
  const { timeZone } = useUser();
  const { inspections, plannedVehicles, uses } = shift;
  const unusedVehicles = plannedVehicles.filter(
    ({ id }) => !uses.some(({ vehicle }) => vehicle.id === id),
  );

  return (
    <>
      <ShiftBanners shift={shift} />
      <DriverContactCard driver={shift.driver} />
      <PlanComparison shift={shift} />
      <RunSheetSummary shiftId={shift.id} />
      <Section title="Vehicles" isCompact>
        <ListCard>
          {uses.map((use) => (
            <VehicleLinkRow
              key={use.id}
              vehicle={use.vehicle}
              subtitle={describeUse(use, timeZone)}
            />
          ))}
          {unusedVehicles.map((vehicle) => (
            <VehicleLinkRow
              key={vehicle.id}
              vehicle={vehicle}
              subtitle={shift.startedAt ? 'Planned, not used' : 'Planned'}
            />
          ))}
        </ListCard>
      </Section>
      {inspections.length > 0 || shift.status === 'planned' ? (
        <InspectionsSection inspections={inspections} />
      ) : null}
      {shift.status === 'planned' ? <CancelShiftCard shift={shift} /> : null}
    </>
  );
}

function PlannedShiftActions({ shiftId }) {
  const navigation = useNavigation();
  const openForm = (params) => navigation.navigate('ShiftForm', { shiftId, ...params });
  return (
    <Row>
      <Button
        label="Swap driver"
        variant="secondary"
        style={styles.action}
        onPress={() => openForm({ pickerKind: 'driver' })}
      />
      <Button label="Edit shift" style={styles.action} onPress={() => openForm()} />
    </Row>
  );
}

function describeShiftDay({ plannedStart, startedAt }, timeZone) {
  const dayKey = getDayKey(startedAt ?? plannedStart, timeZone);
  return joinDetails(formatWeekday(dayKey), !plannedStart && 'unrostered');
}

export function ShiftScreen({ navigation, route }) {
  const { timeZone } = useUser();
  const query = useShift(route.params.shiftId);
  const [isClosing, setIsClosing] = useState(false);
  const shift = query.data;
  const footersByStatus = {
    planned: <PlannedShiftActions shiftId={route.params.shiftId} />,
    active: <Button label="Close shift" variant="secondary" onPress={() => setIsClosing(true)} />,
  };

  return (
    <Screen
      header={
        <Header
          title="Shift"
          subtitle={shift && describeShiftDay(shift, timeZone)}
          trailing={shift && <Pill {...SHIFT_STATUS_BADGES[shift.status]} />}
          onBack={navigation.goBack}
        />
      }
      footer={footersByStatus[shift?.status]}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <ShiftDetails shift={shift} />}
      </QueryState>
      {shift ? (
        <CloseShiftSheet shift={shift} isOpen={isClosing} onClose={() => setIsClosing(false)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: spacing.sm } });
