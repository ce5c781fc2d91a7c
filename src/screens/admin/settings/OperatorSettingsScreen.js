import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AddressFields } from '../../../components/AddressFields';
import {
  Banner,
  Button,
  FormSelectField,
  FormSkeleton,
  FormTextField,
  Header,
  QueryState,
  Screen,
  Section,
  StaleBanner,
  Text,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import {
  findCoordinatesError,
  parseCoordinates,
  toCoordinatesText,
} from '../../../domain/coordinates';
import { isPositionStale } from '../../../domain/planningForms';
import { shortTextSchema } from '../../../domain/validation';
import { useNow } from '../../../hooks/useClock';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useOperator, useUpdateOperator } from '../../../hooks/useOperator';
import { formatTime } from '../../../utils/format';
import { listTimeZoneOptions } from '../../../utils/timeZones';

function findDepotError(values) {
  if (!values.coordinates) {
    return values.address ? 'Find this address, or paste its coordinates' : null;
  }
  if (isPositionStale(values)) return 'Update, keep or clear these coordinates';
  return findCoordinatesError(values.coordinates);
}

const settingsSchema = z
  .object({
    name: z.string().trim().min(1, 'Enter the business name'),
    timezone: z.string(),
    officePhone: z
      .string()
      .trim()
      .regex(/^(\+?([ ()-]*\d){6,})?$/, 'Enter a phone number, such as 02 5550 0142')
      .transform((phoneNumber) => phoneNumber || null),
    address: shortTextSchema,
    coordinates: z.string().trim(),
    locatedAddress: z.string(),
  })
  .superRefine((values, context) => {
    const message = findDepotError(values);
    if (message) context.addIssue({ code: 'custom', path: ['coordinates'], message });
  });

function toFormValues({ name, timezone, officePhone, depotAddress, depotLat, depotLng }) {
  return {
    name,
    timezone,
    officePhone: officePhone ?? '',
    address: depotAddress ?? '',
    coordinates: toCoordinatesText({ lat: depotLat, lng: depotLng }),
    locatedAddress: depotAddress ?? '',
  };
}

function toSettings({ name, timezone, officePhone, address, coordinates }) {
  const position = parseCoordinates(coordinates);
  return {
    name,
    timezone,
    officePhone,
    depotAddress: address || null,
    depotLat: position?.lat ?? null,
    depotLng: position?.lng ?? null,
  };
}

function SettingsForm({ query, header, onSaved }) {
  const operator = query.data;
  const { toast } = useDevice();
  const now = useNow();
  const updateOperator = useUpdateOperator();
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    values: toFormValues(operator),
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const timeZone = useWatch({ control, name: 'timezone' });
  const markSaved = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  const { submit, errorMessage } = useFormSubmit(form, async (values) => {
    await updateOperator(toSettings(values));
    toast.show('Settings saved');
    markSaved();
    onSaved();
  });

  return (
    <Screen
      header={header}
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button label="Save settings" onPress={submit} />
        </>
      }
    >
      <StaleBanner query={query} />
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        hint="Printed on inspections and diary sheets."
        autoCapitalize="words"
        maxLength={200}
      />
      <FormTextField
        control={control}
        name="officePhone"
        label="Office phone"
        hint="The number that drivers reach when they call the office."
        inputMode="tel"
        maxLength={30}
      />
      <FormSelectField
        control={control}
        name="timezone"
        label="Time zone"
        hint={`It is ${formatTime(now, timeZone)} there. The day starts at midnight in this zone.`}
        options={listTimeZoneOptions(operator.timezone)}
      />
      {timeZone === operator.timezone ? null : (
        <Banner
          tone="warning"
          message="This moves the day for pre-trips and work diaries, for every driver without a base time zone of their own."
        />
      )}
      <Section title="Depot">
        <Text color="secondary">A run-sheet’s planned distance starts and ends here.</Text>
        <AddressFields
          form={form}
          isOptional
          coordinatesHint="Paste them from a maps app to mark the truck gate."
        />
      </Section>
    </Screen>
  );
}

export function OperatorSettingsScreen({ navigation }) {
  const query = useOperator();
  const header = <Header title="Operator settings" onBack={navigation.goBack} />;

  if (query.data) {
    return <SettingsForm query={query} header={header} onSaved={navigation.goBack} />;
  }
  return (
    <Screen header={header}>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
