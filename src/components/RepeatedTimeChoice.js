import { useUser } from '../context/AccountContext';
import { formatTimeOfDay, formatZoneAbbreviation } from '../utils/format';
import { listInstants } from '../utils/time';
import { SegmentedChoice, Stack, Text } from './ui';

/** Asks which occurrence is meant when the clocks go back over timeOfDay; otherwise it is empty. */
export function RepeatedTimeChoice({ dayKey, timeOfDay, isSecondOccurrence, onChange }) {
  const { timeZone } = useUser();
  const instants = timeOfDay ? listInstants(dayKey, timeOfDay, timeZone) : [];
  if (instants.length < 2) return null;

  const [firstZone, secondZone] = instants.map((each) => formatZoneAbbreviation(each, timeZone));
  const question = `Which ${formatTimeOfDay(timeOfDay)}?`;
  return (
    <Stack gap="sm">
      <Text variant="meta" color="secondary">
        {`Daylight saving ends that night, so this time happens twice. ${question}`}
      </Text>
      <SegmentedChoice
        label={question}
        options={[
          { value: false, label: `First (${firstZone})` },
          { value: true, label: `Second (${secondZone})` },
        ]}
        value={Boolean(isSecondOccurrence)}
        onChange={onChange}
      />
    </Stack>
  );
}
