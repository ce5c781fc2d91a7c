import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { OdometerField } from '../../../components/OdometerField';
import { Banner, Button, Row, Sheet } from '../../../components/ui';
import { odometerSchema } from '../../../domain/validation';
import { useConfirmOdometer } from '../../../hooks/useConfirmOdometer';
import { useDiaryActions } from '../../../hooks/useDiaryActions';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { ACTIVITY_LABELS } from '../../../utils/diaryLabels';

const readingSchema = z.object({ odometerKm: odometerSchema });

/** Asks for the reading at the end of a drive. The entry is already stored. */
export function OdometerSheet({ entryId, activity, vehicle, onClose }) {
  const { addOdometer } = useDiaryActions();
  const confirmOdometer = useConfirmOdometer();
  const form = useForm({ resolver: zodResolver(readingSchema), defaultValues: { odometerKm: '' } });
  const { submit, errorMessage } = useFormSubmit(form, async ({ odometerKm }) => {
    if (!(await confirmOdometer({ readingKm: odometerKm, vehicle }))) return;
    await addOdometer(entryId, odometerKm);
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`${ACTIVITY_LABELS[activity]} started`}
      subtitle="It is in your diary. Add the odometer if you can."
      footer={
        <Row gap="sm">
          <Button label="Skip" variant="secondary" style={styles.action} onPress={onClose} />
          <Button label="Save reading" style={styles.action} onPress={submit} />
        </Row>
      }
    >
      <OdometerField control={form.control} vehicle={vehicle} onSubmitEditing={submit} />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
