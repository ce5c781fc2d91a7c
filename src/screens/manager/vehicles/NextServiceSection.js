import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useWatch } from 'react-hook-form';
import { ChipRow, FormDateField, FormTextField, Section, Text } from '../../../components/ui';
import { odometerSchema } from '../../../domain/validation';
import { isPowered } from '../../../domain/vehicle';
import { formatServiceLimits } from '../../../utils/compliance';
import { formatKm } from '../../../utils/format';

const DISTANCE_INTERVALS_KM = [10_000, 20_000, 40_000];
const TIME_INTERVALS_MONTHS = [3, 6, 12];

export function NextServiceSection({ form, vehicle, isNew }) {
  const { control } = form;
  const values = useWatch({ control });
  const serviceKm = odometerSchema.safeParse(values.odometerKm).data ?? vehicle.odometerKm;
  const currentLimits = formatServiceLimits(vehicle.nextServiceKm, vehicle.nextServiceDate);
  const distanceOptions = DISTANCE_INTERVALS_KM.map((intervalKm) => ({
    label: `+${formatKm(intervalKm)}`,
    value: String(serviceKm + intervalKm),
  }));
  const dateOptions = TIME_INTERVALS_MONTHS.map((monthCount) => ({
    label: `+${monthCount} months`,
    value: format(addMonths(parseISO(values.date), monthCount), 'yyyy-MM-dd'),
  }));
  const setField = (name) => (value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  return (
    <Section title="Next service">
      {isNew && currentLimits ? (
        <Text variant="meta" color="secondary">
          Current schedule: {currentLimits}. Leave this section blank to keep it.
        </Text>
      ) : null}
      {isPowered(vehicle) ? (
        <>
          <FormTextField
            control={control}
            name="nextServiceKm"
            label="Next service at"
            suffix="km"
            inputMode="numeric"
          />
          <ChipRow
            options={distanceOptions}
            value={values.nextServiceKm}
            onChange={setField('nextServiceKm')}
          />
        </>
      ) : null}
      <FormDateField
        control={control}
        name="nextServiceDate"
        label="Next service by"
        minimumDate={values.date}
        isClearable
      />
      <ChipRow
        options={dateOptions}
        value={values.nextServiceDate}
        onChange={setField('nextServiceDate')}
      />
    </Section>
  );
}
