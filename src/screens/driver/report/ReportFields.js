import { PhotoField } from '../../../components/photos';
import { RepeatedTimeChoice } from '../../../components/RepeatedTimeChoice';
import { DateField, TextField, TimeField } from '../../../components/ui';
import { MAX_NOTE_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { VehicleSelectField } from '../VehicleSelectField';
import { PositionRow } from './PositionRow';

/** Everything that a report holds after its type. */
export function ReportFields({ draft, vehicle, fleetVehicles, ownVehicles, errors, updateDraft }) {
  const todayKey = useTodayKey();
  const buildSetter = (name) => (value) => updateDraft(() => ({ [name]: value }));
  const getTextProps = (name) => ({
    value: draft[name],
    onChangeText: buildSetter(name),
    error: errors[name],
  });

  return (
    <>
      <TextField
        label="What happened?"
        placeholder="Say what happened, and who else was there"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        {...getTextProps('description')}
      />
      {draft.type === 'infringement' ? (
        <>
          <TextField
            label="Notice number"
            hint="Leave it blank if the notice has not come yet"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            {...getTextProps('noticeNo')}
          />
          <TextField
            label="Amount"
            placeholder="$0.00"
            inputMode="decimal"
            {...getTextProps('amount')}
          />
        </>
      ) : null}
      <PhotoField
        fieldId="report"
        hint={draft.type === 'infringement' ? 'include the notice' : 'if it is safe to take them'}
        photos={draft.photos}
        onChange={(update) => updateDraft(({ photos }) => ({ photos: update(photos) }))}
      />
      <VehicleSelectField
        fleetVehicles={fleetVehicles}
        ownVehicles={ownVehicles}
        vehicle={vehicle}
        onChange={buildSetter('vehicleId')}
        error={errors.vehicle}
      />
      <DateField
        label="Date"
        value={draft.dayKey}
        maximumDate={todayKey}
        onChange={buildSetter('dayKey')}
      />
      <TimeField
        label="Time"
        value={draft.timeOfDay}
        onChange={buildSetter('timeOfDay')}
        error={errors.timeOfDay}
      />
      <RepeatedTimeChoice
        dayKey={draft.dayKey}
        timeOfDay={draft.timeOfDay}
        isSecondOccurrence={draft.isSecondOccurrence}
        onChange={buildSetter('isSecondOccurrence')}
      />
      <TextField
        label="Where?"
        placeholder="Road, suburb or site"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        {...getTextProps('location')}
      />
      <PositionRow position={draft.position} onChange={buildSetter('position')} />
    </>
  );
}
