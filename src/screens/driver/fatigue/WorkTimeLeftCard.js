import { Card, Stack, Text } from '../../../components/ui';
import { WorkTimeLeftBars } from '../../../components/WorkTimeLeftBars';
import { useFatigue } from '../../../hooks/useFatigue';

export function WorkTimeLeftCard() {
  const fatigue = useFatigue();
  return (
    <Card>
      <Stack>
        <Text role="heading" variant="overline" color="secondary">
          Work time left
        </Text>
        {fatigue ? (
          <WorkTimeLeftBars limits={fatigue.limits} />
        ) : (
          <Text color="secondary">Unknown until your diary has loaded.</Text>
        )}
      </Stack>
    </Card>
  );
}
