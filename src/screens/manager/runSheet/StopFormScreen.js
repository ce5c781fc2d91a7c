import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  FormSkeleton,
  FormTextField,
  Header,
  QueryState,
  Screen,
  Section,
  Stack,
  useConfirm,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { buildStopFormValues, stopFormSchema, toStopInput } from '../../../domain/planningForms';
import { useAddressLookup } from '../../../hooks/useAddressLookup';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useRunSheetActions, useShiftRunSheet } from '../../../hooks/useManagerRunSheets';
import { formatWeekday, joinDetails } from '../../../utils/format';
import { createId } from '../../../utils/ids';
import { SiteContactFields, SiteFields } from './SiteFields';
import { WindowSection } from './WindowSection';

/** Returns a function that adds a missing position to a stop, or resolves to null to keep editing. */
function useLocateStop() {
  const { locateAddress } = useAddressLookup();
  const confirm = useConfirm();

  return async (input) => {
    if (input.lat !== null) return input;
    const { position } = await locateAddress(input.address);
    if (position) return { ...input, ...position };
    const isConfirmed = await confirm({
      icon: 'map-marker-off-outline',
      tone: 'warning',
      title: 'Save without a map position?',
      message: 'The driver sees the address, but Haulbook cannot guide them to it.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
    return isConfirmed ? input : null;
  };
}

function LoadFields({ control }) {
  return (
    <>
      <FormTextField
        control={control}
        name="consignmentNo"
        label="Consignment number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="items" label="Items (optional)" />
      <FormTextField
        control={control}
        name="weightKg"
        label="Weight (optional)"
        suffix="kg"
        inputMode="decimal"
      />
    </>
  );
}

function StopForm({ navigation, runSheet, stopId, isNew, rebookedStop, onAddAnother }) {
  const { timeZone } = useUser();
  const { toast } = useDevice();
  const { addStop, updateStop } = useRunSheetActions();
  const locateStop = useLocateStop();
  const stop = runSheet.stops.find(({ id }) => id === stopId);
  // The missed window does not carry over to a rebooked stop.
  const initialStop = rebookedStop ? { ...rebookedStop, windowStart: null, windowEnd: null } : stop;
  const form = useForm({
    resolver: zodResolver(stopFormSchema),
    defaultValues: buildStopFormValues({ stop: initialStop, runSheet, timeZone }),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function saveStop(values, onSaved) {
    const input = await locateStop(toStopInput(values, runSheet, timeZone));
    if (!input) return;
    if (isNew) await addStop(runSheet.shiftId, { ...input, id: stopId });
    else await updateStop(stopId, input);
    markSaved();
    toast.show(isNew ? `${input.siteName} added for ${runSheet.driver.name}` : 'Stop saved');
    onSaved();
  }

  const saveAndClose = useFormSubmit(form, (values) => saveStop(values, navigation.goBack));
  const saveAndContinue = useFormSubmit(form, (values) => saveStop(values, onAddAnother));
  const errorMessage = saveAndClose.errorMessage ?? saveAndContinue.errorMessage;

  return (
    <Screen
      header={
        <Header
          title={isNew ? `Add stop ${stop?.seq ?? runSheet.stops.length + 1}` : 'Edit stop'}
          subtitle={joinDetails(runSheet.driver.name, formatWeekday(runSheet.date))}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Stack gap="xs">
            <Button label="Save stop" onPress={saveAndClose.submit} />
            {isNew && !rebookedStop ? (
              <Button
                label="Save and add another"
                variant="text"
                onPress={saveAndContinue.submit}
              />
            ) : null}
          </Stack>
        </>
      }
    >
      <SiteFields form={form} />
      <WindowSection form={form} runSheet={runSheet} />
      <Section title="Load">
        <LoadFields control={form.control} />
      </Section>
      <Section title="At the site">
        <SiteContactFields control={form.control} />
      </Section>
    </Screen>
  );
}

/** params is {shiftId} with a stopId to edit, a rebookedStop to copy, or neither to add one. */
export function StopFormScreen({ navigation, route }) {
  const { shiftId, stopId, rebookedStop } = route.params;
  const query = useShiftRunSheet(shiftId);
  const [newStopId, setNewStopId] = useState(createId);

  if (!query.data) {
    return (
      <Screen header={<Header title="Stop" onBack={navigation.goBack} />}>
        <QueryState query={query} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  return (
    <StopForm
      key={newStopId}
      navigation={navigation}
      runSheet={query.data}
      stopId={stopId ?? newStopId}
      isNew={!stopId}
      rebookedStop={rebookedStop}
      onAddAnother={() => setNewStopId(createId())}
    />
  );
}
