import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Banner,
  Button,
  FormSelectField,
  FormTextField,
  Header,
  QueryState,
  Screen,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useNow } from '../../../hooks/useClock';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useOperator, useUpdateOperator } from '../../../hooks/useOperator';
import { formatTime } from '../../../utils/format';
import { listTimeZoneOptions } from '../../../utils/timeZones';

const settingsSchema = z.object({
  name: z.string().trim().min(1, 'Enter the business name'),
  timezone: z.string(),
  officePhone: z
    .string()
    .trim()
    .regex(/^(\+?([ ()-]*\d){6,})?$/, 'Enter a phone number, such as 02 5550 0142')
    .transform((phoneNumber) => phoneNumber || null),
});

function SettingsForm({ operator, header, onSaved }) {
  const { toast } = useDevice();
  const now = useNow();
  const updateOperator = useUpdateOperator();
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    values: { ...operator, officePhone: operator.officePhone ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const timeZone = useWatch({ control, name: 'timezone' });
  const markSaved = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  const { submit, errorMessage } = useFormSubmit(form, async (settings) => {
    await updateOperator(settings);
    toast.show('Settings saved');
    markSaved();
    onSaved();
  });

  return (
    <Screen header={header} footer={<Button label="Save settings" onPress={submit} />}>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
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
    </Screen>
  );
}

export function OperatorSettingsScreen({ navigation }) {
  const query = useOperator();
  const header = <Header title="Operator settings" onBack={navigation.goBack} />;

  if (query.data) {
    return <SettingsForm operator={query.data} header={header} onSaved={navigation.goBack} />;
  }
  return (
    <Screen header={header}>
      <QueryState query={query} />
    </Screen>
  );
}
