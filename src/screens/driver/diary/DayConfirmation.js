import { useNavigation } from '@react-navigation/native';
import { DiaryConfirmationCard } from '../../../components/diary';
import { Button } from '../../../components/ui';
import { useDiaryDay } from '../../../hooks/useDiaryDay';

/** Shows the day's signature, and offers signing until the day is confirmed as it stands. */
export function DayConfirmation({ diary, dayKey }) {
  const navigation = useNavigation();
  const { confirmation, isToday, rows } = useDiaryDay(diary, dayKey);
  if (isToday && rows.length === 0 && !confirmation) return null;
  return (
    <>
      {confirmation ? <DiaryConfirmationCard diary={diary} dayKey={dayKey} /> : null}
      {!confirmation || confirmation.isChangedSince ? (
        <Button
          label={confirmation ? 'Confirm this day again' : 'Confirm this day'}
          icon="draw"
          onPress={() => navigation.navigate('ConfirmDiaryDay', { dayKey })}
        />
      ) : null}
    </>
  );
}
