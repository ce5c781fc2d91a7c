import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Banner, Button, FormSkeleton, Header, QueryState, Screen } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { isPowered } from '../../../domain/vehicle';
import { buildVehicleFormValues, vehicleSchema } from '../../../domain/vehicleForms';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useVehicleActions, useVehicleOverview } from '../../../hooks/useVehicles';
import { ArchiveRow } from './ArchiveRow';
import { VehicleFields } from './VehicleFields';

const FIELDS_BY_ERROR_CODE = { rego_taken: 'rego', telematics_id_taken: 'telematicsId' };

/** Edits overview.vehicle, or registers a vehicle when there is no overview. */
function VehicleForm({ navigation, overview }) {
  const vehicle = overview?.vehicle;
  const { toast } = useDevice();
  const { registerVehicle, updateVehicle } = useVehicleActions();
  const form = useForm({
    resolver: zodResolver(vehicleSchema),
    // Untouched fields follow the server, so that saving does not undo someone else's change.
    values: buildVehicleFormValues(vehicle),
    resetOptions: { keepDirtyValues: true },
  });
  const markSaved = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  async function submitVehicle({ odometerKm, ...values }) {
    const hasOdometer = isPowered(values);
    const details = { ...values, nextServiceKm: hasOdometer ? values.nextServiceKm : null };
    if (vehicle) await updateVehicle(vehicle.id, details);
    else await registerVehicle({ ...details, odometerKm: hasOdometer ? (odometerKm ?? 0) : 0 });
    markSaved();
    toast.show(`${details.rego} ${vehicle ? 'saved' : 'added'}`);
    navigation.goBack();
  }

  const { submit, errorMessage } = useFormSubmit(form, submitVehicle, FIELDS_BY_ERROR_CODE);

  return (
    <Screen
      header={
        <Header
          title={vehicle ? 'Edit vehicle' : 'Add a vehicle'}
          subtitle={vehicle?.rego}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button label="Save vehicle" onPress={submit} />
        </>
      }
    >
      <VehicleFields control={form.control} isNew={!vehicle} />
      {overview ? <ArchiveRow overview={overview} /> : null}
    </Screen>
  );
}

function VehicleEditor({ navigation, vehicleId }) {
  const query = useVehicleOverview(vehicleId);
  if (query.data) return <VehicleForm navigation={navigation} overview={query.data} />;
  return (
    <Screen header={<Header title="Edit vehicle" onBack={navigation.goBack} />}>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}

export function VehicleFormScreen({ navigation, route }) {
  const vehicleId = route.params?.vehicleId;
  if (vehicleId) return <VehicleEditor navigation={navigation} vehicleId={vehicleId} />;
  return <VehicleForm navigation={navigation} />;
}
