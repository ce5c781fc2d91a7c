import { Banner, Button, Card, ListRow, ProgressBar, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { isExportPending } from '../../../domain/evidenceExport';
import { useNow } from '../../../hooks/useClock';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import {
  useRequestEvidenceExport,
  useShareEvidenceExport,
} from '../../../hooks/useEvidenceExports';
import {
  formatCount,
  formatDayRange,
  formatRelativeTime,
  formatWeekday,
  joinDetails,
} from '../../../utils/format';
import { getDayKey } from '../../../utils/time';

const STATUS_ICONS = {
  queued: { icon: 'timer-sand', tone: 'primary' },
  building: { icon: 'progress-download', tone: 'primary' },
  ready: { icon: 'folder-zip-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  expired: { icon: 'clock-remove-outline', tone: 'neutral' },
};

function formatFileSize(sizeBytes) {
  if (sizeBytes >= 1e9) return `${(sizeBytes / 1e9).toFixed(1)} GB`;
  if (sizeBytes >= 1e6) return `${(sizeBytes / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(sizeBytes / 1e3)} kB`;
}

function PendingDetails({ evidenceExport: { status, progressPercent } }) {
  return (
    <>
      <ProgressBar aria-label="Export progress" value={progressPercent / 100} />
      <Text variant="meta" color="secondary">
        {status === 'queued' ? 'Waiting to start' : `Building, ${progressPercent}% done`}. You can
        leave this screen.
      </Text>
    </>
  );
}

function ReadyDetails({ evidenceExport }) {
  const { recordCount, sizeBytes, expiresAt, pendingPhotoCount } = evidenceExport;
  const { timeZone } = useUser();
  const shareExport = useShareEvidenceExport();
  const runWithErrorDialog = useRunWithErrorDialog();
  return (
    <>
      <Text variant="meta" color="secondary">
        {joinDetails(formatCount(recordCount, 'record'), formatFileSize(sizeBytes))}
        {`\nKept until ${formatWeekday(getDayKey(expiresAt, timeZone))}`}
      </Text>
      {pendingPhotoCount > 0 ? (
        <Banner
          tone="warning"
          message={`${formatCount(pendingPhotoCount, 'photo')} not included, and listed as pending.`}
        />
      ) : null}
      <Button
        label="Share"
        icon="share-variant-outline"
        variant="secondary"
        size="small"
        onPress={() =>
          runWithErrorDialog('Couldn’t share the export', () => shareExport(evidenceExport))
        }
      />
    </>
  );
}

function RebuildDetails({ evidenceExport }) {
  const requestExport = useRequestEvidenceExport();
  const runWithErrorDialog = useRunWithErrorDialog();
  const hasFailed = evidenceExport.status === 'failed';
  return (
    <>
      <Text variant="meta" color={hasFailed ? 'danger' : 'secondary'}>
        {hasFailed
          ? 'The server couldn’t build this export. Your records are safe.'
          : 'This file has expired. Your records are still in Haulbook.'}
      </Text>
      <Button
        label={hasFailed ? 'Try again' : 'Build again'}
        icon="refresh"
        variant="secondary"
        size="small"
        onPress={() =>
          runWithErrorDialog('Couldn’t start the export', () => requestExport(evidenceExport))
        }
      />
    </>
  );
}

function renderDetails(evidenceExport) {
  if (isExportPending(evidenceExport)) return <PendingDetails evidenceExport={evidenceExport} />;
  if (evidenceExport.status === 'ready') return <ReadyDetails evidenceExport={evidenceExport} />;
  return <RebuildDetails evidenceExport={evidenceExport} />;
}

export function EvidenceExportCard({ evidenceExport }) {
  const { status, requestedByName, requestedAt } = evidenceExport;
  const requestedTime = formatRelativeTime(requestedAt, useNow(), useUser().timeZone);
  return (
    <Card>
      <Stack>
        <ListRow
          {...STATUS_ICONS[status]}
          isPadded={false}
          title={formatDayRange(evidenceExport)}
          subtitle={joinDetails(requestedByName, requestedTime)}
        />
        {renderDetails(evidenceExport)}
      </Stack>
    </Card>
  );
}
