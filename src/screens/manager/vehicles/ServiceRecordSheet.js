import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  DetailRow,
  ListCard,
  Pill,
  Row,
  Sheet,
  Text,
  useConfirm,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useVehicleActions } from '../../../hooks/useVehicles';
import { formatServiceLimits } from '../../../utils/compliance';
import { formatDate, formatDateTime, formatKm, formatMoney } from '../../../utils/format';

const ON_TIME_BADGE = { label: 'On time', tone: 'success', icon: 'check' };
const LATE_BADGE = { label: 'Late', tone: 'warning' };

function RecordActions({ record, onClose }) {
  const navigation = useNavigation();
  const { toast } = useDevice();
  const { removeServiceRecord } = useVehicleActions();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();

  function openForm() {
    onClose();
    navigation.navigate('ServiceRecordForm', { vehicleId: record.vehicleId, record });
  }

  async function removeRecord() {
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      tone: 'danger',
      title: 'Remove this service record?',
      message:
        'If it moved the next service or the odometer, they go back. The audit log keeps a copy.',
      confirmLabel: 'Remove record',
    });
    if (!isConfirmed) return;
    await runWithErrorDialog('Could not remove it', async () => {
      await removeServiceRecord(record.id);
      toast.show('Service record removed');
      onClose();
    });
  }

  return (
    <Row gap="sm">
      <Button label="Remove" variant="secondary" onPress={removeRecord} />
      <Button label="Edit" icon="pencil-outline" style={styles.mainAction} onPress={openForm} />
    </Row>
  );
}

export function ServiceRecordSheet({ record, isEditable, onClose }) {
  const { timeZone } = useUser();
  const dueLimits = formatServiceLimits(record.dueKm, record.dueDate);
  const nextLimits = formatServiceLimits(record.nextServiceKm, record.nextServiceDate);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Service record"
      subtitle={formatDate(record.date)}
      footer={isEditable ? <RecordActions record={record} onClose={onClose} /> : null}
      trailing={
        record.isOnTime === null ? null : (
          <Pill {...(record.isOnTime ? ON_TIME_BADGE : LATE_BADGE)} />
        )
      }
    >
      <Text>{record.work}</Text>
      <ListCard>
        <DetailRow label="Cost" value={formatMoney(record.cost)} />
        {record.odometerKm === null ? null : (
          <DetailRow label="Odometer" value={formatKm(record.odometerKm)} />
        )}
        {record.provider ? <DetailRow label="Provider" value={record.provider} /> : null}
        {dueLimits ? <DetailRow label="Was due" value={dueLimits} /> : null}
        {nextLimits ? <DetailRow label="Next due" value={nextLimits} /> : null}
      </ListCard>
      <Text variant="meta" color="secondary">
        Added by {record.recordedByName}, {formatDateTime(record.recordedAt, timeZone)}
        {record.correctedAt ? `\nCorrected ${formatDateTime(record.correctedAt, timeZone)}` : null}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
