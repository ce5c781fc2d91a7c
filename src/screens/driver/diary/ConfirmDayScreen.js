import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { DiaryDayCard } from '../../../components/diary';
import { SignaturePad } from '../../../components/signature';
import { Banner, Button, Header, QueryState, Screen } from '../../../components/ui';
import { signatureSchema } from '../../../domain/validation';
import { useDiary } from '../../../hooks/useDiary';
import { useDiaryActions } from '../../../hooks/useDiaryActions';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { formatWeekday } from '../../../utils/format';

const confirmationSchema = z.object({ signature: signatureSchema });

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
      <QueryState query={query}>{(diary) => <DaySummary diary={diary} dayKey={dayKey} />}</QueryState>
      <SignaturePad
        value={field.value}
        onChange={field.onChange}
        caption="I confirm that this is a true record of my work and rest on this day."
      />
    </Screen>
  );
}
