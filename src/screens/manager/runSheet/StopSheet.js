import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { DriverContactCard } from '../../../components/DriverContactCard';
import {
  Banner,
  Button,
  DetailRow,
  ListCard,
  ListRow,
  Pill,
  Row,
  Sheet,
  useConfirm,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { canRebookStop, isRunSheetOpen } from '../../../domain/dispatch';
import { isStopCompleted } from '../../../domain/runSheet';
import { useCall } from '../../../hooks/useCall';
import { useNow } from '../../../hooks/useClock';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useRunSheetActions } from '../../../hooks/useManagerRunSheets';
import { formatTime, joinDetails } from '../../../utils/format';
import { describeReceiver } from '../../../utils/podLabels';
import { STOP_STATUS_BADGES } from '../../../utils/stopLabels';
import { describeWindow, listStopBadges } from './dispatchLabels';
import { StopLoadSection } from './StopLoadSection';

function StopActions({ stop, runSheet, onClose }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { toast } = useDevice();
  const { removeStop } = useRunSheetActions();
  const runWithErrorDialog = useRunWithErrorDialog();

  async function confirmRemoval() {
    const driverName = runSheet.driver.name;
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      tone: 'danger',
      title: `Remove ${stop.siteName}?`,
      message:
        stop.status === 'arrived'
          ? `${driverName} is already there. A delivery that they record is still kept.`
          : `It leaves ${driverName}’s run-sheet as soon as their phone has signal.`,
      confirmLabel: 'Remove stop',
    });
    if (!isConfirmed) return;
    if (await runWithErrorDialog('Could not remove the stop', () => removeStop(stop.id))) {
      toast.show('Stop removed');
      onClose();
    }
  }

  function openForm() {
    onClose();
    navigation.navigate('StopForm', { shiftId: runSheet.shiftId, stopId: stop.id });
  }

  return (
    <Row>
      <Button label="Remove" variant="secondary" onPress={confirmRemoval} style={styles.action} />
      <Button label="Edit stop" onPress={openForm} style={styles.action} />
    </Row>
  );
}

export function StopSheet({ stop, runSheet, onRebook, onClose }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const call = useCall();
  const badges = [STOP_STATUS_BADGES[stop.status], ...listStopBadges(stop, runSheet, useNow())];

  function renderFooter() {
    if (canRebookStop(stop, runSheet)) {
      return <Button label="Rebook" icon="calendar-refresh-outline" onPress={onRebook} />;
    }
    const isEditable = isRunSheetOpen(runSheet) && !isStopCompleted(stop);
    return isEditable ? <StopActions stop={stop} runSheet={runSheet} onClose={onClose} /> : null;
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={stop.siteName}
      subtitle={joinDetails(`Stop ${stop.seq}`, stop.address)}
      footer={renderFooter()}
    >
      <Row gap="sm" wrap>
        {badges.map((badge) => (
          <Pill key={badge.label} {...badge} />
        ))}
      </Row>
      {stop.failedAt ? (
        <Banner
          tone={stop.status === 'failed' ? 'danger' : 'warning'}
          message={`Could not deliver at ${formatTime(stop.failedAt, timeZone)}: ${stop.failureReason}`}
        />
      ) : null}
      {stop.status === 'failed' ? <DriverContactCard driver={runSheet.driver} /> : null}
      <ListCard tone="tint">
        {stop.pods.map((pod) => (
          <ListRow
            key={pod.id}
            icon="file-sign"
            title="Proof of delivery"
            subtitle={joinDetails(describeReceiver(pod), formatTime(pod.capturedAt, timeZone))}
            onPress={() => navigation.navigate('Pod', { podId: pod.id })}
          />
        ))}
      </ListCard>
      <ListCard>
        <DetailRow label="Window" value={describeWindow(stop, runSheet, timeZone) ?? 'Any time'} />
        {stop.arrivedAt ? (
          <DetailRow label="Arrived" value={formatTime(stop.arrivedAt, timeZone)} />
        ) : null}
        {stop.instructions ? (
          <ListRow icon="note-text-outline" title="Instructions" subtitle={stop.instructions} />
        ) : null}
        {stop.contactPhone ? (
          <ListRow
            icon="phone-outline"
            title="Call the site"
            subtitle={stop.contactPhone}
            onPress={() => call(stop.contactPhone)}
          />
        ) : null}
      </ListCard>
      <StopLoadSection stop={stop} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
