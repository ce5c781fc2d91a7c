import { useDiaryDay } from '../../hooks/useDiaryDay';
import { describeConfirmation, getConfirmationBadge } from '../../utils/diaryLabels';
import { SignatureImage } from '../signature';
import { Card, Pill, Stack, Text } from '../ui';

/** Shows whether the driver has signed a day. It offers no action. */
export function DiaryConfirmationCard({ diary, dayKey }) {
  const day = useDiaryDay(diary, dayKey);
  if (day.rows.length === 0 && !day.confirmation) return null;
  return (
    <Card>
      <Stack gap="sm">
        <Pill {...getConfirmationBadge(day)} />
        {day.confirmation ? <SignatureImage signature={day.confirmation.signature} /> : null}
        <Text variant="meta" color="secondary">
          {describeConfirmation(day, diary.driver.name)}
        </Text>
      </Stack>
    </Card>
  );
}
