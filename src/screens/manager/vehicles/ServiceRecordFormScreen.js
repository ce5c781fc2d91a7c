import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { OdometerField } from '../../../components/OdometerField';
import {
  Banner,
  Button,
  FormDateField,
  FormSkeleton,
  FormTextField,
  Header,
  QueryState,
  Screen,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { isPowered } from '../../../domain/vehicle';
import { buildServiceFormValues, buildServiceRecordSchema } from '../../../domain/vehicleForms';
import { useConfirmOdometer } from '../../../hooks/useConfirmOdometer';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { useVehicle, useVehicleActions } from '../../../hooks/useVehicles';
import { joinDetails } from '../../../utils/format';
import { createId } from '../../../utils/ids';
import { describeVehicle } from '../../../utils/labels';
import { NextServiceSection } from './NextServiceSection';

/** Corrects record, or adds one when it is omitted. */
function ServiceRecordForm({ navigation, title, vehicle, record }) {
  const { toast } = useDevice();
  const { addServiceRecord, correctServiceRecord } = useVehicleActions();
  const confirmOdometer = useConfirmOdometer();
  const todayKey = useTodayKey();
  const [newRecordId] = useState(createId);
  const form = useForm({
    resolver: zodResolver(buildServiceRecordSchema(vehicle)),
    defaultValues: buildServiceFormValues(record ?? { date: todayKey }),
  });
  const { control } = form;
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function submitRecord(values) {
    // A lower reading is normal for a past service, and never lowers the odometer.
    const isHigher = values.odometerKm > vehicle.odometerKm;
    if (isHigher && !(await confirmOdometer({ readingKm: values.odometerKm, vehicle }))) return;
    if (record) await correctServiceRecord(record.id, values);
    else await addServiceRecord({ ...values, id: newRecordId, vehicleId: vehicle.id });
    markSaved();
    toast.show(record ? 'Service record corrected' : 'Service record added');
    navigation.goBack();
  }

  const { submit, errorMessage } = useFormSubmit(form, submitRecord, {
    service_date_in_future: 'date',
  });

  return (
    <Screen
      header={
        <Header
          title={title}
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
      {record ? <Banner message="What you change goes in the audit log with your name." /> : null}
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
      <NextServiceSection form={form} vehicle={vehicle} isNew={!record} />
    </Screen>
  );
}

export function ServiceRecordFormScreen({ navigation, route }) {
  const { vehicleId, record } = route.params;
  const query = useVehicle(vehicleId);
  const title = record ? 'Edit service record' : 'Add service record';
  if (query.data) {
    return (
      <ServiceRecordForm
        navigation={navigation}
        title={title}
        vehicle={query.data}
        record={record}
      />
    );
  }
  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
