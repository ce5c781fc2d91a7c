import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { OdometerField } from '../../../components/OdometerField';
import {
  Banner,
  Button,
  FormDateField,
  FormTextField,
  Header,
  QueryState,
  Screen,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { isPowered } from '../../../domain/vehicle';
import { buildServiceRecordSchema } from '../../../domain/vehicleForms';
import { useConfirmOdometer } from '../../../hooks/useConfirmOdometer';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { useVehicle, useVehicleActions } from '../../../hooks/useVehicles';
import { joinDetails } from '../../../utils/format';
import { createId } from '../../../utils/ids';
import { describeVehicle } from '../../../utils/labels';
import { NextServiceSection } from './NextServiceSection';

const TITLE = 'Add service record';

function ServiceRecordForm({ navigation, vehicle }) {
  const { toast } = useDevice();
  const { addServiceRecord } = useVehicleActions();
  const confirmOdometer = useConfirmOdometer();
  const todayKey = useTodayKey();
  const [recordId] = useState(createId);
  const form = useForm({
    resolver: zodResolver(buildServiceRecordSchema(vehicle)),
    defaultValues: {
      date: todayKey,
      odometerKm: '',
      work: '',
      cost: '',
      provider: '',
      nextServiceKm: '',
      nextServiceDate: null,
    },
  });
  const { control } = form;
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function save(values) {
    // A lower reading is normal for a past service, and never lowers the odometer.
    const isHigher = values.odometerKm > vehicle.odometerKm;
    if (isHigher && !(await confirmOdometer({ readingKm: values.odometerKm, vehicle }))) return;
    await addServiceRecord({ ...values, id: recordId, vehicleId: vehicle.id });
    markSaved();
    toast.show('Service record added');
    navigation.goBack();
  }

  const { submit, errorMessage } = useFormSubmit(form, save, { service_date_in_future: 'date' });

  return (
    <Screen
      header={
        <Header
          title={TITLE}
          subtitle={joinDetails(vehicle.rego, describeVehicle(vehicle))}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button label="Save service record" onPress={submit} />
        </>
      }
    >
      <FormDateField control={control} name="date" label="Service date" maximumDate={todayKey} />
      {isPowered(vehicle) ? <OdometerField control={control} vehicle={vehicle} /> : null}
      <FormTextField control={control} name="work" label="Work done" multiline />
      <FormTextField control={control} name="cost" label="Cost" suffix="AUD" inputMode="decimal" />
      <FormTextField
        control={control}
        name="provider"
        label="Provider (optional)"
        autoCapitalize="words"
      />
      <NextServiceSection form={form} vehicle={vehicle} />
    </Screen>
  );
}

export function ServiceRecordFormScreen({ navigation, route }) {
  const query = useVehicle(route.params.vehicleId);
  if (query.data) return <ServiceRecordForm navigation={navigation} vehicle={query.data} />;
  return (
    <Screen header={<Header title={TITLE} onBack={navigation.goBack} />}>
      <QueryState query={query} />
    </Screen>
  );
}
