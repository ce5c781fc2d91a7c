import { StyleSheet } from 'react-native';
import { useController } from 'react-hook-form';
import {
  Card,
  FormDateField,
  FormSelectField,
  FormTextField,
  Row,
  Section,
  SegmentedChoice,
  Text,
} from '../../../components/ui';
import { VehicleDrawing } from '../../../components/vehicle';
import { isPowered } from '../../../domain/vehicle';
import { REGO_STATES } from '../../../domain/vehicleForms';
import { VEHICLE_TYPE_LABELS } from '../../../utils/labels';

const TYPE_OPTIONS = Object.entries(VEHICLE_TYPE_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const STATE_OPTIONS = REGO_STATES.map((state) => ({ value: state, label: state }));
const KM_FIELD_PROPS = { suffix: 'km', inputMode: 'numeric' };

export function VehicleFields({ control, isNew }) {
  const { field: typeField } = useController({ control, name: 'type' });
  const hasOdometer = isPowered({ type: typeField.value });
  const halfProps = { control, style: styles.half };
  const metresProps = { ...halfProps, suffix: 'm', inputMode: 'decimal' };

  return (
    <>
      <Card>
        <VehicleDrawing types={[typeField.value]} maxHeight={80} />
      </Card>
      <SegmentedChoice
        label="Type"
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <Row align="flex-start">
        <FormTextField
          {...halfProps}
          name="rego"
          label="Rego"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormSelectField {...halfProps} name="regoState" label="State" options={STATE_OPTIONS} />
      </Row>
      <Row align="flex-start">
        <FormTextField
          {...halfProps}
          name="make"
          label="Make"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          {...halfProps}
          name="model"
          label="Model"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Row>
      {isNew && hasOdometer ? (
        <FormTextField control={control} name="odometerKm" label="Odometer" {...KM_FIELD_PROPS} />
      ) : null}

      <Section title="Reminders">
        <Text variant="meta" color="secondary">
          Optional. You get an alert before each one falls due.
        </Text>
        <FormDateField control={control} name="regoExpiry" label="Rego expiry" isClearable />
        {hasOdometer ? (
          <FormTextField
            control={control}
            name="nextServiceKm"
            label="Next service at"
            {...KM_FIELD_PROPS}
          />
        ) : null}
        <FormDateField
          control={control}
          name="nextServiceDate"
          label="Next service by"
          isClearable
        />
      </Section>

      <Section title="Size and mass">
        <Text variant="meta" color="secondary">
          Optional. Truck routes need all four.
        </Text>
        <Row align="flex-start">
          <FormTextField {...metresProps} name="heightM" label="Height" />
          <FormTextField {...metresProps} name="widthM" label="Width" />
        </Row>
        <Row align="flex-start">
          <FormTextField {...metresProps} name="lengthM" label="Length" />
          <FormTextField
            {...halfProps}
            name="grossMassKg"
            label="Gross mass"
            suffix="kg"
            inputMode="numeric"
          />
        </Row>
      </Section>

      <Section title="Telematics">
        <FormTextField
          control={control}
          name="telematicsId"
          label="Telematics ID"
          hint="Optional. This vehicle’s ID in your tracking system."
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
