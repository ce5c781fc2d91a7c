import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { CombinationPlates } from '../../../components/CombinationPlates';
import { OdometerField } from '../../../components/OdometerField';
import { Banner, Button, Card, EmptyState, Header, Screen, Stack } from '../../../components/ui';
import { VehicleDrawing } from '../../../components/vehicle';
import { getInspectionTarget } from '../../../domain/shift';
import { odometerSchema } from '../../../domain/validation';
import { isOutOfService, isPowered } from '../../../domain/vehicle';
import { useConfirmOdometer } from '../../../hooks/useConfirmOdometer';
import { useAssignment } from '../../../hooks/useDriverOverview';
import { useInspectionActions } from '../../../hooks/useInspectionDraft';
import { usePermissionStatus, useRequestPermission } from '../../../hooks/usePermissions';
import { formatList } from '../../../utils/format';
import { describeVehicle, INSPECTION_KIND_LABELS } from '../../../utils/labels';
import { OverviewLoader } from '../OverviewLoader';

const setupSchema = z.object({ odometerKm: odometerSchema });

function LocationOffer() {
  const status = usePermissionStatus('location');
  const requestPermission = useRequestPermission();
  if (status !== 'askable') return null;
  return (
    <Banner
      icon="map-marker-outline"
      message="Show where you did this inspection."
      action={{ label: 'Add location', onPress: () => requestPermission('location') }}
    />
  );
}

function InspectionSetup({ overview, kind }) {
  const navigation = useNavigation();
  const { assignment } = useAssignment(overview);
  const { startDraft } = useInspectionActions();
  const confirmOdometer = useConfirmOdometer();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: { odometerKm: '' },
  });
  const { shiftId, vehicles } = getInspectionTarget({ overview, assignment, kind });
  const poweredVehicle = vehicles.find(isPowered);
  const outOfServiceRegos = vehicles.filter(isOutOfService).map((vehicle) => vehicle.rego);

  async function startWalkAround(odometerKm) {
    await startDraft({ kind, shiftId, vehicles, overview, odometerKm });
    navigation.replace('WalkAround');
  }

  const submitOdometer = handleSubmit(async ({ odometerKm }) => {
    if (await confirmOdometer({ readingKm: odometerKm, vehicle: poweredVehicle }))
      await startWalkAround(odometerKm);
  });

  const header = (
    <Header
      title={INSPECTION_KIND_LABELS[kind]}
      subtitle={formatList(vehicles.map(describeVehicle))}
      onBack={navigation.goBack}
    />
  );

  if (vehicles.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="truck"
          title="Your allocation has changed"
          message="Choose the vehicle that you are inspecting."
          action={{
            label: 'Choose a vehicle',
            onPress: () => navigation.replace('ChooseVehicles', { kind }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Start walk-around"
          onPress={poweredVehicle ? submitOdometer : () => startWalkAround(null)}
        />
      }
    >
      <Card>
        <Stack>
          <CombinationPlates vehicles={vehicles} />
          <VehicleDrawing types={vehicles.map((vehicle) => vehicle.type)} />
        </Stack>
      </Card>
      {outOfServiceRegos.length > 0 ? (
        <Banner
          tone="danger"
          message={`Out of service: ${formatList(outOfServiceRegos)}. Only a signed repair changes that, not an inspection.`}
        />
      ) : null}
      {poweredVehicle ? (
        <OdometerField
          control={control}
          vehicle={poweredVehicle}
          autoFocus
          onSubmitEditing={submitOdometer}
        />
      ) : null}
      <LocationOffer />
    </Screen>
  );
}

export function InspectionSetupScreen({ route }) {
  const { kind } = route.params;
  return (
    <OverviewLoader title={INSPECTION_KIND_LABELS[kind]}>
      {(overview) => <InspectionSetup overview={overview} kind={kind} />}
    </OverviewLoader>
  );
}
