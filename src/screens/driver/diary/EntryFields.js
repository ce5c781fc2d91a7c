import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { RepeatedTimeChoice } from '../../../components/RepeatedTimeChoice';
import {
  Card,
  FormDateField,
  FormTextField,
  FormTimeField,
  Row,
  SegmentedChoice,
  Stack,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { getFollowingActivity } from '../../../domain/diary/corrections';
import { ACTIVITIES } from '../../../domain/diary/entryForm';
import { ACTIVITY_ICONS, ACTIVITY_LABELS } from '../../../utils/diaryLabels';

export const NOT_STATIONARY_SWITCH = {
  label: 'In the seat or a moving vehicle',
  hint: 'Counts only as a short break',
};

const ACTIVITY_OPTIONS = ACTIVITIES.map((value) => ({
  value,
  label: ACTIVITY_LABELS[value],
  icon: ACTIVITY_ICONS[value],
}));

const START_FIELD_NAMES = {
  day: 'startDay',
  time: 'startTime',
  isSecondOccurrence: 'isStartSecondOccurrence',
};
const END_FIELD_NAMES = {
  day: 'endDay',
  time: 'endTime',
  isSecondOccurrence: 'isEndSecondOccurrence',
};

function DayAndTimeFields({ control, names, label, dayLimits }) {
  const [dayKey, timeOfDay] = useWatch({ control, name: [names.day, names.time] });
  const { field: occurrenceField } = useController({ control, name: names.isSecondOccurrence });
  return (
    <>
      <Row gap="sm" align="flex-start" wrap>
        <FormDateField
          control={control}
          name={names.day}
          label={`${label} date`}
          style={styles.field}
          {...dayLimits}
        />
        <FormTimeField
          control={control}
          name={names.time}
          label={`${label} time`}
          placeholder="Choose"
          style={styles.field}
        />
      </Row>
      <RepeatedTimeChoice
        dayKey={dayKey}
        timeOfDay={timeOfDay}
        isSecondOccurrence={occurrenceField.value}
        onChange={occurrenceField.onChange}
      />
    </>
  );
}

/** The fields of entryFormSchema other than the reason. entry is null for a missed entry. */
export function EntryFields({ form: { control, setValue }, entry, dayLimits }) {
  const { activity, isOngoing, isStationary, isOtherEmployer } = useWatch({ control });
  const changeField = (name, value) => setValue(name, value, { shouldDirty: true });
  const isOpenEntry = Boolean(entry) && !entry.end;

  return (
    <>
      <Card>
        <Stack>
          <SegmentedChoice
            label="Activity"
            options={ACTIVITY_OPTIONS}
            value={activity}
            onChange={(value) => changeField('activity', value)}
          />
          <DayAndTimeFields
            control={control}
            names={START_FIELD_NAMES}
            label="Start"
            dayLimits={dayLimits}
          />
          {isOpenEntry ? (
            <SwitchRow
              label="Still going"
              value={isOngoing}
              onChange={(value) => changeField('isOngoing', value)}
            />
          ) : null}
          {isOngoing ? null : (
            <DayAndTimeFields
              control={control}
              names={END_FIELD_NAMES}
              label="End"
              dayLimits={dayLimits}
            />
          )}
          {isOpenEntry && !isOngoing ? (
            <Text variant="meta" color="secondary">
              {ACTIVITY_LABELS[getFollowingActivity(activity)]} starts at this end time.
            </Text>
          ) : null}
        </Stack>
      </Card>
      <Card>
        <Stack>
          {activity === 'rest' ? (
            <SwitchRow
              {...NOT_STATIONARY_SWITCH}
              value={!isStationary}
              onChange={(value) => changeField('isStationary', !value)}
            />
          ) : (
            <SwitchRow
              label="For another employer"
              hint="Counts for fatigue, not for pay"
              value={isOtherEmployer}
              onChange={(value) => changeField('isOtherEmployer', value)}
            />
          )}
          <FormTextField
            control={control}
            name="odometerKm"
            label="Odometer at the start (optional)"
            suffix="km"
            inputMode="numeric"
            maxLength={9}
          />
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 150 } });
