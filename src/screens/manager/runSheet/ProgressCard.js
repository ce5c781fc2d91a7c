import { Card, ProgressBar, Stack, StatRow, Text } from '../../../components/ui';

/** The blue block of one run-sheet, or of a day's run-sheets together. */
export function ProgressCard({ caption, progress }) {
  const { completedCount, deliveredCount, failedCount, stopCount } = progress;
  const stats = [
    { value: deliveredCount, suffix: `/${stopCount}`, label: 'delivered' },
    { value: stopCount - completedCount, label: 'to go' },
    { value: failedCount, label: 'failed' },
  ];
  return (
    <Card tone="primary">
      <Stack gap="sm">
        <Text variant="meta" color="onPrimarySecondary">
          {caption}
        </Text>
        <StatRow stats={stats} />
        <ProgressBar aria-label="Stops done" tone="onPrimary" value={completedCount / stopCount} />
      </Stack>
    </Card>
  );
}
