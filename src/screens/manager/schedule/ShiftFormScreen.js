import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  FieldError,
  FormSkeleton,
  FormTextField,
  Header,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import {
  buildNewShiftValues,
  buildShiftSchema,
  buildShiftValues,
  getPlannedPeriod,
  isTrip,
  moveToNextDay,
} from '../../../domain/shiftForm';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  usePlanCheck,
  useSchedule,
  useScheduleActions,
  useScheduledShift,
} from '../../../hooks/useSchedule';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { formatWeekday } from '../../../utils/format';
import { createId } from '../../../utils/ids';
import { AllocationFields } from './AllocationFields';
import { getProblemBanner } from './scheduleLabels';
import { ShiftTimeFields } from './ShiftTimeFields';

// Length and mass affect no refusal, so typing them sends no check.
const BLANK_DIMENSIONS = { lengthM: '', grossMassKg: '' };

function DimensionFields({ control }) {
  return (
    <Section title="Whole combination (optional)" isCompact>
      <Row align="flex-start">
        <FormTextField
          control={control}
          name="lengthM"
          label="Length"
          suffix="m"
          inputMode="decimal"
          style={styles.half}
        />
        <FormTextField
          control={control}
          name="grossMassKg"
          label="Gross mass"
          suffix="kg"
          inputMode="numeric"
          style={styles.half}
        />
      </Row>
      <Text variant="meta" color="secondary">
        Navigation uses these. Leave them blank to use the vehicles’ own figures.
      </Text>
    </Section>
  );
}

function ShiftForm({ title, defaultValues, editedShiftId, initialPickerKind }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const { toast } = useDevice();
  const { createShift, updateShift } = useScheduleActions();
  const [shiftId, setShiftId] = useState(() => editedShiftId ?? createId());
  const [schema] = useState(() => buildShiftSchema(timeZone));
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { control } = form;
  const values = useWatch({ control });
  const period = { ...getPlannedPeriod(values, timeZone), shiftId };
  const plan = schema.safeParse({ ...values, ...BLANK_DIMENSIONS }).data ?? null;
  const check = usePlanCheck({ plan, shiftId });
  const { refusals = [], warnings = [] } = check.data ?? {};
  const { errors, isDirty } = form.formState;
  const markSaved = useDiscardGuard(isDirty);

  const saveAndClose = useFormSubmit(form, async (validPlan) => {
    await (editedShiftId ? updateShift : createShift)(shiftId, validPlan);
    markSaved();
    toast.show(editedShiftId ? 'Shift saved' : 'Shift added');
    navigation.goBack();
  });
  const saveAndRepeat = useFormSubmit(form, async (validPlan) => {
    await createShift(shiftId, validPlan);
    toast.show(`${formatWeekday(values.dayKey)} added`);
    setShiftId(createId());
    form.reset(moveToNextDay(form.getValues()));
  });
  const errorMessage = saveAndClose.errorMessage ?? saveAndRepeat.errorMessage;

  // The footer stays in view, so one refusal at a time leaves room for the form.
  const [refusal] = refusals;
  const canRepeat = !editedShiftId && !refusal && !isTrip(period);
  return (
    <Screen
      header={
        <Header title={title} subtitle={formatWeekday(values.dayKey)} onBack={navigation.goBack} />
      }
      footer={
        <>
          {errorMessage && !refusal ? <Banner tone="danger" message={errorMessage} /> : null}
          {/* On a small phone the fields' own errors are below the fold. */}
          <FieldError message={errors.driver?.message ?? errors.truck?.message} />
          {refusal ? <Banner {...getProblemBanner(refusal)} /> : null}
          {warnings.map((warning) => (
            <Banner key={warning.message} {...getProblemBanner(warning)} />
          ))}
          <Stack gap="xs">
            <Button
              label={warnings.length > 0 ? 'Save anyway' : 'Save shift'}
              isDisabled={Boolean(refusal)}
              onPress={saveAndClose.submit}
            />
            {canRepeat ? (
              <Button
                label="Save and repeat next day"
                variant="text"
                onPress={saveAndRepeat.submit}
              />
            ) : null}
          </Stack>
        </>
      }
    >
      <ShiftTimeFields control={control} values={values} period={period} />
      <AllocationFields control={control} period={period} initialPickerKind={initialPickerKind} />
      <DimensionFields control={control} />
    </Screen>
  );
}

function PendingForm({ title, query }) {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}

function EditShiftForm({ shiftId, pickerKind }) {
  const { timeZone } = useUser();
  const query = useScheduledShift(shiftId);
  // A form keeps its first values, so it must not start from a cached shift that has since changed.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && query.data && !query.isFetching) setHasLoaded(true);
  if (!hasLoaded) return <PendingForm title="Edit shift" query={{ ...query, data: undefined }} />;
  const defaultValues = buildShiftValues(query.data, timeZone);
  return (
    <ShiftForm
      title="Edit shift"
      defaultValues={defaultValues}
      editedShiftId={shiftId}
      initialPickerKind={pickerKind}
    />
  );
}

function NewShiftForm({ dayKey, driverId, vehicleId }) {
  const todayKey = useTodayKey();
  const [initialDayKey] = useState(dayKey ?? todayKey);
  const query = useSchedule(initialDayKey);
  if (!query.data) return <PendingForm title="New shift" query={query} />;
  const defaultValues = buildNewShiftValues({
    dayKey: initialDayKey,
    driver: query.data.drivers.find(({ id }) => id === driverId),
    vehicle: query.data.vehicles.find(({ id }) => id === vehicleId),
  });
  return <ShiftForm title="New shift" defaultValues={defaultValues} />;
}

/**
 * params is {shiftId, pickerKind?} to edit a shift, with that picker open, or any of
 * {dayKey, driverId, vehicleId} to add one.
 */
export function ShiftFormScreen({ route: { params = {} } }) {
  return params.shiftId ? <EditShiftForm {...params} /> : <NewShiftForm {...params} />;
}

const styles = StyleSheet.create({ half: { flex: 1 } });
