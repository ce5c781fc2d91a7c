import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { DiaryTimeline } from '../../../components/diary';
import { SignaturePad } from '../../../components/signature';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  Header,
  QueryState,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';
import { ACTIVITIES } from '../../../domain/diary/entryForm';
import { signatureSchema } from '../../../domain/validation';
import { useDiary } from '../../../hooks/useDiary';
import { useDiaryActions } from '../../../hooks/useDiaryActions';
import { useDiaryDay } from '../../../hooks/useDiaryDay';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { ACTIVITY_LABELS } from '../../../utils/diaryLabels';
import { formatMinutes, formatWeekday } from '../../../utils/format';

const confirmationSchema = z.object({ signature: signatureSchema });

function DaySummary({ diary, dayKey }) {
  const day = useDiaryDay(diary, dayKey);
  return (
    <Card>
      <Stack gap="sm">
        <DiaryTimeline day={day} />
        {ACTIVITIES.map((activity) => (
          <DetailRow
            key={activity}
            label={ACTIVITY_LABELS[activity]}
            value={formatMinutes(day.totals[activity])}
          />
        ))}
        <Text variant="meta" color="secondary">
          You can still correct this day. Later changes are marked as made after confirmation.
        </Text>
      </Stack>
    </Card>
  );
}

export function ConfirmDayScreen({ navigation, route }) {
  const { dayKey } = route.params;
  const query = useDiary();
  const { confirmDay } = useDiaryActions();
  const form = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { signature: null },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'signature' });
  const markSaved = useDiscardGuard(Boolean(field.value));
  const { submit, errorMessage } = useFormSubmit(form, async ({ signature }) => {
    await confirmDay(dayKey, signature);
    markSaved();
    navigation.goBack();
  });

  return (
    <Screen
      header={<Header title={`Confirm ${formatWeekday(dayKey)}`} onBack={navigation.goBack} />}
      footer={
        <>
          {errorMessage || fieldState.error ? (
            <Banner tone="danger" message={errorMessage ?? fieldState.error.message} />
          ) : null}
          <Button label="Sign and confirm" icon="check" onPress={submit} />
        </>
      }
    >
      <QueryState query={query}>
        {(diary) => <DaySummary diary={diary} dayKey={dayKey} />}
      </QueryState>
      <SignaturePad
        value={field.value}
        onChange={field.onChange}
        caption="I confirm that this is a true record of my work and rest on this day."
      />
    </Screen>
  );
}
