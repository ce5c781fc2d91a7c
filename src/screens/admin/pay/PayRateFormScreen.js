import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  FormDateField,
  FormTextField,
  Header,
  IconButton,
  Screen,
  useConfirm,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { payRateSchema } from '../../../domain/pay';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { usePayActions } from '../../../hooks/usePay';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { RateDriverField } from './RateDriverField';

const formatDecimal = (value) => (value === undefined ? '' : String(Number(value)));
/** Writes 44.5 as 44.50. */
const formatDollars = (value) =>
  formatDecimal(value).replace(/\.\d$/, (fraction) => `${fraction}0`);

/** route.params holds the rate to edit, or optionally the baseRate whose terms a new one starts from. */
export function PayRateFormScreen({ navigation, route }) {
  const { rate, baseRate = rate, effectiveFrom } = route.params ?? {};
  const { toast } = useDevice();
  const { saveRate, deleteRate } = usePayActions();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();
  const todayKey = useTodayKey();
  const form = useForm({
    resolver: zodResolver(payRateSchema),
    defaultValues: {
      driver: rate?.driver ?? null,
      effectiveFrom: rate?.effectiveFrom ?? effectiveFrom ?? todayKey,
      hourly: formatDollars(baseRate?.hourly),
      perKm: formatDollars(baseRate?.perKm),
      overtimeAfterHours: formatDecimal(baseRate?.overtimeAfterHours),
      overtimeMultiplier: formatDecimal(baseRate?.overtimeMultiplier),
    },
  });
  const { control } = form;
  const markSaved = useDiscardGuard(form.formState.isDirty);

  function leaveForm(message) {
    markSaved();
    toast.show(message);
    navigation.goBack();
  }

  async function submitRate(values) {
    await saveRate(rate?.id, values);
    leaveForm('Pay rate saved');
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      tone: 'danger',
      title: 'Delete this rate?',
      message: 'Its days go back to the rate before it. Approved pay that changes needs review.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed && (await runWithErrorDialog('Not deleted', () => deleteRate(rate.id)))) {
      leaveForm('Pay rate deleted');
    }
  }

  const { submit, errorMessage } = useFormSubmit(form, submitRate, {
    pay_rate_date_taken: 'effectiveFrom',
  });

  return (
    <Screen
      header={
        <Header
          title={rate ? 'Edit pay rate' : 'New pay rate'}
          onBack={navigation.goBack}
          trailing={
            rate ? (
              <IconButton icon="delete-outline" label="Delete rate" onPress={confirmDeletion} />
            ) : null
          }
        />
      }
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button label="Save pay rate" onPress={submit} />
        </>
      }
    >
      {rate ? (
        <Banner message="Editing changes every day this rate covers. For a pay rise, add a new rate." />
      ) : null}
      <RateDriverField control={control} />
      <FormDateField control={control} name="effectiveFrom" label="Starts on" />
      <FormTextField
        control={control}
        name="hourly"
        label="Hourly rate"
        suffix="$/h"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="overtimeAfterHours"
        label="Overtime after"
        suffix="h a day"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="overtimeMultiplier"
        label="Overtime multiplier"
        hint="1.5 is time and a half."
        suffix="× hourly"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="perKm"
        label="Distance rate"
        hint="In dollars, so 50 cents is 0.50. Enter 0 if you pay by the hour only."
        suffix="$/km"
        inputMode="decimal"
      />
    </Screen>
  );
}
